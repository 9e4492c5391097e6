import { sortBy } from '@fleet/core/collections';
import type { Contact } from '@fleet/core/contacts/contact';
import type { RecordMap } from '@fleet/core/records/record-map';
import { type ReactNode, useMemo } from 'react';
import { AddButton, Button } from '../../ui/buttons';
import { dotted } from '../../ui/format';
import type { Glyph } from '../../ui/icon';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useSearch } from '../../ui/search';
import { WaitingMark } from '../offline/waiting-mark';

interface Props<Person extends Contact> {
  title: string;
  noun: string;
  icon: Glyph;
  /** Says what the list is for, while it is empty. */
  purpose: string;
  people: RecordMap<Person>;
  roleOf?(person: Person): string;
  onOpen(id: string): void;
  onAdd(): void;
}

export function ContactListScreen<Person extends Contact>(props: Props<Person>): ReactNode {
  const { title, noun, icon, purpose, people, roleOf, onOpen, onAdd } = props;
  const { query, matches, box, noMatch } = useSearch(`${noun}s`, people.size, 1);
  const inOrder = useMemo(() => sortBy(people.values(), ({ name }) => name.toLowerCase()), [people]);
  const sections = useMemo(() => {
    const isFound = (person: Person): boolean =>
      matches(
        person.name,
        roleOf?.(person),
        person.phone,
        person.phone?.replace(/\D/g, ''),
        person.email,
        person.notes,
      );
    return [{ items: query ? inOrder.filter(isFound) : inOrder }];
  }, [inOrder, query, matches, roleOf]);

  return (
    <Screen fixed title={title} action={<AddButton label={`Add ${noun}`} onPress={onAdd} />}>
      {box}
      <List
        sections={sections}
        inSight={13}
        keyOf={idOf}
        renderItem={(person) => (
          <Row
            chevron
            title={person.name}
            subtitle={dotted(roleOf?.(person), person.phone ?? person.email)}
            trailing={<WaitingMark id={person.id} />}
            onPress={() => onOpen(person.id)}
          />
        )}
        empty={
          noMatch ?? (
            <EmptyState icon={icon} title={`No ${noun}s yet`} text={purpose}>
              <Button label={`Add a ${noun}`} onPress={onAdd} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
