import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccountData, useOnline } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';

export function OfflineBanner(): ReactNode {
  const { outbox, status } = useAccountData();
  const waiting = useStore(outbox.store, ({ entries }) => entries.length);
  const isCutOff = useStore(status, ({ failure }) => failure !== null);
  const format = useFormat();
  const backgroundColor = useTheme().ink;
  if (useOnline() && !isCutOff) return null;
  return (
    <Inline role="status" style={[styles.banner, { backgroundColor }]}>
      <Icon glyph={CloudOff} color="background" size={16} />
      <Text variant="label" color="background">
        Offline
      </Text>
      {waiting > 0 && (
        <Text variant="caption" color="line">
          {format.count(waiting, 'change is', 'changes are')} saved on this phone
        </Text>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: size.margin, marginTop: 8, borderRadius: 12, paddingHorizontal: 14, paddingVertical: 9 },
});
