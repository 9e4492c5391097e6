import { type Stops, tab, tap, type } from '../tour';

const toTasks = [tab('More'), tap('Tasks')];

export const stops: Stops = {
  Tasks: toTasks,
  'Task form': [...toTasks, tap('Add task')],
  'Task saved': [...toTasks, tap('Add task'), type('Task', 'Wash the van'), tap('Save')],
};
