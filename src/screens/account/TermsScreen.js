import { MIN_AGE_YEARS, PRESENCE_DURATION_HOURS } from '@rambla/domain';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { Column } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';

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
  return (
    <ScreenLayout title="Terms of use">
      <ScrollContent>
        <Column gap="xl" hasGutter paddingTop="lg">
          {SECTIONS.map(({ title, text }) => (
            <Column key={title} gap="sm">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="textSecondary">{text}</Text>
            </Column>
          ))}
        </Column>
      </ScrollContent>
    </ScreenLayout>
  );
}
