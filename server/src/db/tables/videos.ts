import { sql } from 'drizzle-orm';
import { boolean, date, integer, text } from 'drizzle-orm/pg-core';
import { recordTable } from '../record-table';

export const videos = recordTable('videos', {
  athleteId: text(),
  kind: text(),
  source: text(),
  url: text(),
  title: text(),
  date: date(),
  tags: text().array(),
  notes: text(),
  highlight: boolean(),
  gameId: text(),
  durationSec: integer(),
  clipMissing: boolean(),
  storageKey: text(),
  uploadId: text(),
  clipDurationSec: integer(),
  uploadState: text().generatedAlwaysAs(
    sql`case when source = 'upload' then case when storage_key is null then 'pending' else 'done' end end`,
  ),
});

export const videoMoments = recordTable('video_moments', {
  videoId: text(),
  offsetSec: integer(),
  text: text(),
});
