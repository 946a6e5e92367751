import { ScreenLayout } from './ScreenLayout.js';
import { ScrollContent } from './ScrollContent.js';
import { Column } from './Stack.js';
import { Text } from './Text.js';

/** A screen of `sections`, each `{ title, text }`. */
export function ArticleLayout({ title, sections, footer }) {
  return (
    <ScreenLayout title={title}>
      <ScrollContent footer={footer}>
        <Column gap="xl" hasGutter paddingTop="lg">
          {sections.map((section) => (
            <Column key={section.title} gap="sm">
              <Text role="heading" variant="title">
                {section.title}
              </Text>
              <Text color="textSecondary">{section.text}</Text>
            </Column>
          ))}
        </Column>
      </ScrollContent>
    </ScreenLayout>
  );
}
