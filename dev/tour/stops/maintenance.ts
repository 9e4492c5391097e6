import { type Stops, tab, tap, tapFirst, type } from '../tour';

const toCar = [tab('Fleet'), tapFirst(/Active/)];
const toMaintenanceForm = [...toCar, tap(/^Maintenance$/)];

export const stops: Stops = {
  'Coming up': [tap('See all that is coming up')],
  'Quick add': [tap(/^Add$/)],
  'Update mileage': [...toCar, tap('Update mileage')],
  'Mileage readings': [...toCar, tap('Mileage:')],
  'Car’s maintenance': [...toCar, tab('Maintenance')],
  'Car’s reminders': [...toCar, tab('Reminders')],
  'Reminder form': [...toCar, tab('Reminders'), tap('Add your own reminder')],
  'Maintenance form': toMaintenanceForm,
  'Maintenance saved': [...toMaintenanceForm, type('Cost', '60'), tap('Save')],
};
