const ADS = {
  title: 'Ads',
  text: 'Banners and the ads that you choose to watch come from an ad network, which sees your IP address and details of your device. Deckle gives it nothing of your documents.',
};

const LEAVES = [
  {
    title: 'Text, when you tap a cloud AI action',
    text: 'Only once you have agreed. The AI service gets up to 60,000 characters of the document’s visible text, your tone or your questions with their earlier answers, and a random number for the request. Describe sends your sentence alone. Hidden and deleted text, comments, headers, notes, pictures and file names are never sent. Like any server, it sees your IP address.',
  },
  {
    title: 'A report, when you tap the flag',
    text: 'It holds a random number of its own, that of the request, the time, your reason and any note that you write. It holds nothing of the document or the answer.',
  },
  {
    title: 'ML Kit’s metrics',
    text: 'Scan reads pages with Google’s ML Kit, on this device. The photo and its text stay here. ML Kit sends Google figures on its own use and speed, with details of the device and the app, and has no switch to stop that.',
  },
  {
    title: 'What you send yourself',
    text: 'A file that you share or save goes where you choose. A link opens in another app once you have seen its address.',
  },
];

const STAYS = [
  {
    title: 'Everything else',
    text: 'Your documents, unsaved work, recents, signature and settings, the latest AI answers, and all that the on-device assistant reads. Deckle has no account, and no server or analytics of its own.',
  },
];

export const privacyNotes = ({hasAds}) => ({
  'What leaves this device': hasAds ? [...LEAVES, ADS] : LEAVES,
  'What stays on it': STAYS,
});
