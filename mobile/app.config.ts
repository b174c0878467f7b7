import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.PUBLIC_URL;
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(
      'Set PUBLIC_URL to the https:// address of your Cleatbook server. Phones refuse plain HTTP in a release build.',
    );
  }
  const privacyUrl = process.env.PRIVACY_URL;
  if (!privacyUrl?.startsWith('https://')) {
    throw new Error(
      'Set PRIVACY_URL to the https:// address of your privacy policy. Both stores require a link to it in the app.',
    );
  }
  return { ...config, extra: { ...config.extra, serverUrl, privacyUrl } };
}
