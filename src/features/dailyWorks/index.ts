export { useDailyWorks } from './viewmodels/useDailyWorks';
