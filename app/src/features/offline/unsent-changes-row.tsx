import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { useUnsent } from './use-unsent';

export function UnsentChangesRow(): ReactNode {
  const { navigate } = useNavigation();
  const { total, needingHost } = useUnsent();
  const format = useFormat();
  return (
    <Row
      chevron
      icon={CloudUpload}
      title="Unsent changes"
      trailing={total > 0 && <Badge label={format.number(total)} tone={needingHost > 0 ? 'warning' : 'muted'} />}
      onPress={() => navigate('UnsentChanges')}
    />
  );
}
