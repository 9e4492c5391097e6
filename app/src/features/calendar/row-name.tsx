import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../ui/buttons';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useShowTrips } from '../trips/trip-filters';
import { useCarName } from '../vehicles/use-car-name';
import { NAME_WIDTH, ROW_HEIGHT, TEXT_GROWTH } from './geometry';
import type { RowProps } from './row-days';

/** It also draws the line above its row, which then need not be as long as the grid. */
export const RowName = memo(function RowName({ row: { car }, top }: RowProps): ReactNode {
  const { navigate } = useNavigation();
  const showTrips = useShowTrips();
  const carName = useCarName(car?.id);
  const open = (): void => (car ? navigate('Vehicle', { id: car.id }) : showTrips({ vehicleId: null }));
  return (
    <View style={[styles.row, { top: top - 1, borderColor: useTheme().line }]}>
      <Tappable onPress={open} style={styles.name}>
        <Text variant="label" color={car ? 'ink' : 'warning'} numberOfLines={3} maxFontSizeMultiplier={TEXT_GROWTH}>
          {carName ?? 'Unassigned'}
        </Text>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, borderTopWidth: 1 },
  name: { flex: 1, width: NAME_WIDTH, paddingLeft: 12, paddingRight: 2 },
});
