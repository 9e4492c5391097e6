import { nextMonthOf } from '@fleet/core/partners/draft-statement';
import { earlierOf, laterOf, monthOf } from '@fleet/core/time/days';
import { type ReactNode, useState } from 'react';
import { useEditor, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { MonthPicker } from '../../ui/pickers/month-picker';
import { Screen } from '../../ui/screen';
import { useConfirm } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';
import { getDraftStatement } from './draft-cache';
import { StatementList } from './statement-list';
import { useDealings } from './use-dealings';

export function NextPartnerStatementScreen({ route, navigation }: ScreenProps<'NextPartnerStatement'>): ReactNode {
  const { partnerId } = route.params;
  const dealings = useDealings(partnerId);
  const today = useToday();
  const thisMonth = monthOf(today);
  const format = useFormat();
  const editor = useEditor();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [chosen, setChosen] = useState(route.params.month);
  const month = laterOf(earlierOf(chosen, thisMonth), (dealings && nextMonthOf(dealings)) ?? chosen);
  const draft = dealings && getDraftStatement(dealings, month, today);
  if (!draft) return <GoneScreen kind="partners" />;

  async function issue(): Promise<void> {
    const isSure = await confirm({
      title: `Issue ${format.month(month)}?`,
      text: 'Issuing freezes it. Whatever changes later appears as a correction on the next statement.',
      yes: 'Issue',
      harmless: true,
    });
    const show = (id: string): void => navigation.replace('PartnerStatement', { id });
    if (isSure) await attempt(editor.create('partnerStatements', { partnerId, month }).then(show), 'Issued');
  }

  const footer =
    month < thisMonth ? (
      <Button label="Issue statement" onPress={issue} />
    ) : (
      <Text variant="caption" align="center">
        It counts the trips booked so far, and can be issued once the month has ended.
      </Text>
    );
  return (
    <Screen fixed title="Next statement" footer={footer}>
      <MonthPicker month={month} onChange={setChosen} />
      <StatementList statement={draft} caption={dotted(draft.partnerName, 'Not issued yet')} />
    </Screen>
  );
}
