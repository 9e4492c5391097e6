import { modelName, type Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card, Inline, Rows, Scrolling } from '../../ui/layout';
import { ValueRow } from '../../ui/row';
import { ProfitCard } from './profit-card';

export function VehicleOverview({ car }: { car: Vehicle }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const forCar = { defaults: { vehicleId: car.id } };
  const facts = {
    Model: modelName(car),
    Plate: car.plate,
    VIN: car.vin,
    'Registration due': car.registrationDue && format.fullDay(car.registrationDue),
  };
  return (
    <Scrolling>
      <ProfitCard car={car} />
      <Card>
        <Figure variant="figure" label="Mileage" value={format.distance(car.mileage)} />
      </Card>
      <Inline wrap>
        <Chip icon={Receipt} label="Expense" onPress={() => navigate('ExpenseForm', forCar)} />
        <Chip icon={CalendarPlus} label="Trip" onPress={() => navigate('TripForm', forCar)} />
      </Inline>
      <Rows>
        {Object.entries(facts).map(([label, value]) => value && <ValueRow key={label} label={label} value={value} />)}
      </Rows>
    </Scrolling>
  );
}
