import type { Cents } from '@fleet/core/money/cents';
import type { Day } from '@fleet/core/time/days';
import { modelName, type Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { Inline, Rows, Scrolling } from '../../ui/layout';
import { OutOfSight } from '../../ui/out-of-sight';
import { ValueRow } from '../../ui/row';
import { CarLoans } from '../loans/loan-card';
import { MileageCard } from '../mileage/mileage-card';
import { OpenReminders } from '../reminders/reminder-list';
import { ProfitCard } from './profit-card';

export function VehicleOverview({ car }: { car: Vehicle }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const forCar = { defaults: { vehicleId: car.id } };
  const deal = (price: Cents | null, day: Day | null): string =>
    dotted(price !== null && format.money(price), day && format.day(day));
  const facts = {
    Model: modelName(car),
    Plate: car.plate,
    VIN: car.vin,
    'Toll tag': car.tollTag,
    Bought: deal(car.purchasePrice, car.purchaseDate),
    Sold: deal(car.salePrice, car.saleDate),
  };
  return (
    <Scrolling>
      <ProfitCard car={car} />
      <MileageCard car={car} onPress={() => navigate('Mileage', { id: car.id })} />
      <Inline wrap>
        <Chip icon={Receipt} label="Expense" onPress={() => navigate('ExpenseForm', forCar)} />
        <Chip icon={Wrench} label="Maintenance" onPress={() => navigate('MaintenanceForm', forCar)} />
        <Chip icon={CalendarPlus} label="Trip" onPress={() => navigate('TripForm', forCar)} />
      </Inline>
      <OpenReminders car={car} most={2} />
      <CarLoans vehicleId={car.id} />
      <OutOfSight>
        <Rows>
          {Object.entries(facts).map(([label, value]) => value && <ValueRow key={label} label={label} value={value} />)}
        </Rows>
      </OutOfSight>
    </Scrolling>
  );
}
