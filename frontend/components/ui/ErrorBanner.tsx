import { Banner, type BannerProps } from './Banner';

/** Says why the last action failed. VoiceOver announces it. */
export function ErrorBanner(props: Pick<BannerProps, 'title' | 'message'>) {
  return <Banner tone="danger" icon="alert-circle-outline" {...props} />;
}
