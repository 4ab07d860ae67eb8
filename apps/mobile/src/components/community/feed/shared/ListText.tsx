import type { ReactElement } from 'react';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Card';

/** The heading of the items of a `PagedList`, as the last part of its header. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return <Section title={title}>{null}</Section>;
}

/** The empty state of a list that is only one part of its screen. */
export function ListNote({ message }: { message: string }): ReactElement {
  return <AppText color="secondary">{message}</AppText>;
}
