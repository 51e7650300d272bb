import type { AdsProvider, BannerRequest, ConsentAnswers } from './types';

export type FixedAds = AdsProvider & { requests: BannerRequest[] };

/** The provider for tests: fixed answers, a banner that loads or fails, and a log of requests. */
export function createFixedAds(answers: ConsentAnswers, banner: 'loads' | 'fails'): FixedAds {
  const requests: BannerRequest[] = [];
  return {
    requests,
    requestConsent: () => Promise.resolve(),
    consentState: () => answers.adConsent,
    trackingStatus: () => answers.trackingStatus,
    async showBanner(request) {
      requests.push(request);
      return banner === 'loads' ? { headline: 'Test banner', line: 'Fixed provider' } : null;
    },
  };
}
