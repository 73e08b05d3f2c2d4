import { foldText } from '@tallydoor/functions/domain/text';

/** Keeps the items whose text holds every word of the query, whatever the case or accents. */
export function search(items, query, textOf) {
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = foldText(textOf(item));
    return words.every((word) => text.includes(word));
  });
}

const collator = new Intl.Collator();

export const byName = (items, nameOf = (item) => item.name) =>
  [...items].sort((one, other) => collator.compare(nameOf(one), nameOf(other)));
