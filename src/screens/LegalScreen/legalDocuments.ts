import type { IconName } from '../../components/common';
import {
  AD_UNLOCK_MINUTES,
  AD_UNLOCKS_PER_DAY,
  FAVOURITE_LIMITS,
} from '../../services/entitlement/entitlementRules';

interface LegalDocument {
  title: string;
  icon: IconName;
  summary: string;
  sections: { heading: string; text: string }[];
}

const TERMS: LegalDocument = {
  title: 'Terms of Use',
  icon: 'file-document-outline',
  summary: 'Toothline is an aid to your own eyes. Premium renews until you cancel it in the store.',
  sections: [
    {
      heading: 'Subscription',
      text: `Premium gives you wide-range scanning with no time limit, and ${FAVOURITE_LIMITS.subscriber} favourite beaches. You pay monthly or yearly through your App Store or Google Play account, at the price shown before you confirm.`,
    },
    {
      heading: 'Renewal and cancellation',
      text: 'The subscription renews automatically unless you cancel at least 24 hours before the current period ends. Cancel with Manage subscription in Settings; deleting the app does not cancel it. Premium lasts to the end of the period that you have paid for. The store handles refunds.',
    },
    {
      heading: 'When Premium ends',
      text: 'You keep every find. Favourites beyond the first still show their tides and can be deleted, but they cannot be edited and send no reminders.',
    },
    {
      heading: 'Ad unlocks',
      text: `Watching an ad to the end gives you wide range for ${AD_UNLOCK_MINUTES} minutes, at most ${AD_UNLOCKS_PER_DAY} times a day. Unlocks do not add up or raise the number of favourites, and setting your clock back ends one. An ad is not always available.`,
    },
    {
      heading: 'Accuracy',
      text: 'Detection results depend on your phone, the lighting and the sand. Toothline does not promise to find a tooth, or that what it marks is one.',
    },
    {
      heading: 'Safety and local rules',
      text: 'Tide times are predictions that leave out wind and weather. Do not rely on them for navigation or for your safety. Watch the water and the cliffs, and check that collecting is allowed where you are.',
    },
    {
      heading: 'Your finds',
      text: 'Your finds, photos and videos are yours. We hold no copy and cannot recover them, so use Back up collection in Settings.',
    },
    {
      heading: 'Licence',
      text: "You may use Toothline under the standard licence terms of the store that you got it from. It is provided as it is, with no warranty beyond what the law requires. For help, use the support contact on Toothline's store page.",
    },
  ],
};

/** Keep this in step with docs/privacy.md and ios/Toothline/PrivacyInfo.xcprivacy. */
const PRIVACY: LegalDocument = {
  title: 'Privacy Policy',
  icon: 'shield-lock-outline',
  summary: 'There is no account, and Toothline never uploads your finds, photos or beaches.',
  sections: [
    {
      heading: 'What stays on your phone',
      text: "Your finds, photos, videos, favourite beaches and settings, and a count of how often each screen is opened. Your phone's own backup to iCloud or Google includes them if you have it switched on. Android's cloud backup has room for 25 MB, and leaves out all photos and videos once they no longer fit, so use Back up collection in Settings.",
    },
    {
      heading: 'Camera, microphone and location',
      text: 'Scanning runs on your phone, and the live picture is not stored or sent. The microphone records only with a video. Your location places a find, sorts finds by distance or picks a beach. Place names and tides come from data inside the app.',
    },
    {
      heading: 'What you share',
      text: 'A shared find has no coordinates unless you switch on Include location. CSV exports and backups do hold your coordinates, and go only where you send them.',
    },
    {
      heading: 'Maps',
      text: "When you open a map, Google Maps loads the area on screen. Google can see that area, your IP address, details of your phone and an identifier of its own, under Google's privacy policy.",
    },
    {
      heading: 'Purchases',
      text: 'Apple or Google handles payment. Toothline learns whether a subscription is active, and never your name or payment details.',
    },
    {
      heading: 'Ads',
      text: 'An ad is requested only when you ask to watch one. The ad server sees your IP address, and is told when the ad starts and finishes. Toothline sends it no advertising identifier and no location, and keeps none of its cookies.',
    },
    {
      heading: 'Crash reports',
      text: "If something fails, a report goes to Google's Firebase Crashlytics with the kind of error, its place in the code, and details of your phone such as its model and system version. Toothline adds no location and nothing that you have typed. Some crashes include a technical message, which can name a file. Firebase is also told when the app opens. It sees your IP address and labels reports with a random number, which Toothline resets at each launch with a connection.",
    },
    {
      heading: 'Deleting your data',
      text: "Delete all finds in Settings removes your finds with their photos and videos. Deleting the app removes everything that it stored on this phone. For questions, use the support contact on Toothline's store page.",
    },
  ],
};

export const LEGAL_DOCUMENTS = { terms: TERMS, privacy: PRIVACY };
