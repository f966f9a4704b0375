/**
 * What Deckle needs of an ad SDK. An entry hands in a subclass as `ads`;
 * without one there is no banner and no offer.
 */
export default class AdProvider {
  /** Gives the React element of a banner, which Deckle puts at the foot of a screen. */
  showBanner() {
    throw new Error('An AdProvider must implement showBanner().');
  }

  /** Plays a rewarded ad, and resolves to 'earned' or 'dismissed'. Rejects if none loads. */
  async showRewarded() {
    throw new Error('An AdProvider must implement showRewarded().');
  }
}
