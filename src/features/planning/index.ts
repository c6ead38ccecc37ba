export { PlannerScreen } from './screens/PlannerScreen';
export { restorePlan } from './store/planner.store';
