import type { RootStackParams } from '../../types/routes/root';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: Record<RootStackParams['Legal']['document'], LegalDocument> = {
  privacy: {
    title: 'Privacy policy',
    summary:
      'Rowlight collects no data. It has no account, analytics, advertising, crash reporting or server.',
    sections: [
      {
        heading: 'What stays on your phone',
        text: 'Your access tokens and service keys are kept in the phone’s secure storage. Your projects, saved queries, charts, seven days of metric history and cached pages are kept in an encrypted file that is left out of backups. Files that you preview or export are kept in the app’s cache.',
      },
      {
        heading: 'Who Rowlight talks to',
        text: 'Supabase receives your token and your requests, so that it can answer them. Your app store handles the subscription, and Rowlight learns only your plan and whether it is active. Each has its own privacy policy.',
      },
      {
        heading: 'Widgets',
        text: 'A widget keeps its title, project label and latest figures outside the encrypted file, so that your home screen can draw them. Anyone who sees your home screen sees them too. A widget never holds a token or a key.',
      },
      {
        heading: 'Copying and sharing',
        text: 'Rowlight reads the clipboard only when you tap Paste. What you copy or share goes where you send it.',
      },
      {
        heading: 'Removing your data',
        text: 'Deleting a project in Settings removes everything that belongs to it, including its token and key. An iPhone can keep secure storage after an app is uninstalled, so delete your projects first. You can also revoke a token on Supabase at any time.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Use Rowlight with projects that you are allowed to access. You are responsible for what you run.',
    sections: [
      {
        heading: 'Your licence',
        text: 'You may use Rowlight on devices that you own or control, under these terms and the usage rules of the store that you got it from.',
      },
      {
        heading: 'Rowlight Pro',
        text: 'Rowlight Pro is a monthly or yearly subscription, charged to your store account at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the period ends. Cancel it, or ask for a refund, in your store account.',
      },
      {
        heading: 'When a subscription ends',
        text: 'Pro features lock and nothing is deleted. They also lock if the store cannot confirm your subscription for 72 hours, and unlock when it can.',
      },
      {
        heading: 'Your database',
        text: 'SQL that you run acts on your real database with your token’s permissions. Rowlight asks before running SQL that changes data, but it cannot undo a change. Keep backups.',
      },
      {
        heading: 'No warranty',
        text: 'Rowlight is provided as it is, as far as the law allows. Figures can be estimates or out of date, so do not rely on it as your only monitoring. Your statutory rights are not affected.',
      },
      {
        heading: 'Supabase',
        text: 'Rowlight is independent, and is not made or endorsed by Supabase. Your use of Supabase is governed by your agreement with it.',
      },
    ],
  },
};
