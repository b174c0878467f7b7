import { deviceKind, deviceList } from '@cleatbook/domain/family/devices';
import { recordId } from '@cleatbook/domain/records/fields';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { changeReply, returnChanges } from './change-reply';
import { listDevices, revokeDevice, setDeviceKind } from './devices';
import { writeAsParent } from './write-as-parent';

export function registerDeviceRoutes(api: Api, context: Context): void {
  api.get(
    '/devices',
    { schema: { summary: 'List the family’s phones', response: { 200: deviceList } } },
    async ({ caller }) => ({ devices: await listDevices(context.db, caller) }),
  );

  api.put(
    '/devices/current',
    {
      schema: {
        summary: 'Check that this phone is still in its family, and report its kind',
        body: z.object({ kind: deviceKind }),
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    async ({ caller, body }) => {
      await setDeviceKind(context.db, caller, body.kind);
      return { id: caller.deviceId };
    },
  );

  api.delete(
    '/devices/:id',
    {
      config: { access: 'parent' },
      schema: { summary: 'Revoke one phone', params: z.object({ id: recordId }), response: { 200: changeReply } },
    },
    ({ caller, params: { id } }) => {
      if (id === caller.deviceId) throw new HttpError(409, 'currentDevice', 'To remove this phone, leave the family.');
      const revoke = returnChanges(async (write) => {
        if (!(await revokeDevice(write, id))) throw new HttpError(404, 'notFound', 'That phone is not in your family.');
      });
      return writeAsParent(context, caller, revoke);
    },
  );
}
