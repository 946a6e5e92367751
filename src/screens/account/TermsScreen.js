import { MIN_AGE_YEARS, PRESENCE_DURATION_HOURS } from '@rambla/domain';
import { ArticleLayout } from '../../components/ui/ArticleLayout.js';
import { Button } from '../../components/ui/Button.js';
import { usePlatform } from '../../hooks/usePlatform.js';

const SECTIONS = [
  {
    title: 'Who can join',
    text: `You must be at least ${MIN_AGE_YEARS}. Give your real birth year, keep one account, and do not pose as someone else.`,
  },
  {
    title: 'What others see',
    text: `Everyone on Rambla can see your name, photo and interests. A visible check-in shows you at that place for ${PRESENCE_DURATION_HOURS} hours, and afterwards among its past visitors, without a date.`,
  },
  {
    title: 'What stays private',
    text: 'Other people never see your e-mail address, birth year, check-in history or private check-ins. Your phone’s position is never stored.',
  },
  {
    title: 'Community rules',
    text: 'No harassment, hate, threats, sexual content, scams or spam, and nothing illegal. Share only what is yours to share. Moderators remove what breaks these rules and can suspend the account behind it.',
  },
];

export function TermsScreen() {
  const { legal, externalApps } = usePlatform();
  const footer = (
    <Button
      label="Read the full terms"
      icon="open-outline"
      variant="outline"
      onPress={() => externalApps.openUrl(legal.termsUrl)}
    />
  );

  return <ArticleLayout title="Terms of use" sections={SECTIONS} footer={footer} />;
}
