export { RouteNamePrompt } from './components/RouteNamePrompt';
export { RouteTotals } from './components/RouteTotals';
export { ScrambleTag } from './components/ScrambleTag';
export { fitName } from './rules/routeName';
export { MyRoutesScreen } from './screens/MyRoutesScreen';
export { courseOfRoute, restoreRoutes, savedRoute, storePlan } from './services/myRoutes.service';
export { useRouteList } from './store/routeList.store';
