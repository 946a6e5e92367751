import { QueryList } from './QueryList.js';
import { SectionHeader } from './SectionHeader.js';
import { TextButton } from './TextButton.js';

function buildSectionRows(section) {
  const { title, id = title, items, onShowMore, isShownEmpty } = section;
  if (items.length === 0 && !onShowMore && !isShownEmpty) {
    return [];
  }
  return [
    { id, rowType: 'header', section },
    ...items.map((item) => ({ id: `${id}/item/${item.id}`, rowType: `item/${id}`, section, item })),
    ...(onShowMore ? [{ id: `${id}/more`, rowType: 'more', section }] : []),
  ];
}

function renderRow({ item: { rowType, section, item } }) {
  if (rowType === 'header') {
    return <SectionHeader title={section.title} detail={section.detail} />;
  }
  if (rowType === 'more') {
    return (
      <TextButton
        label="Show more"
        accessibilityLabel={`Show more: ${section.title}`}
        onPress={section.onShowMore}
      />
    );
  }
  return section.renderItem(item);
}

/**
 * A QueryList of `sections`, each `{ title, id?, detail?, items, renderItem, onShowMore? }`. It waits for all
 * `queries`, omits empty sections unless they have `isShownEmpty`, and pages the last query when the end is reached.
 */
export function QuerySectionList({ queries, sections, ...listProps }) {
  const pendingQueries = queries.filter(({ data }) => data === undefined);
  const blockingQuery = pendingQueries.find(({ error }) => error) ?? pendingQueries[0];
  const query = blockingQuery ?? { ...queries.at(-1), data: sections.flatMap(buildSectionRows) };

  return <QueryList query={query} renderItem={renderRow} {...listProps} />;
}
