import {
  CommonActions,
  createNavigationContainerRef,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { SECTION_GROUPS } from '../sections';
import { NotFoundScreen } from './NotFoundScreen';
import type { OfficeParamList, OfficeScreen, OfficeSection } from './section';

/** The drawer has a single route, which holds the stack of all office screens. */
export type ShellParamList = Record<'Office', NavigatorScreenParams<OfficeParamList>>;

const BASE_PATH = 'office';
const SECTIONS = SECTION_GROUPS.flatMap((group) => group.sections);

function listScreens({ rootScreen, detailScreens }: OfficeSection): OfficeScreen[] {
  return [rootScreen, ...detailScreens];
}

export const OFFICE_SCREENS: OfficeScreen[] = [
  ...SECTIONS.flatMap(listScreens),
  { name: 'NotFound', path: '*', titleKey: 'office:notFound.title', component: NotFoundScreen },
];

export function findSection(routeName: string | undefined): OfficeSection | undefined {
  return SECTIONS.find((section) => listScreens(section).some(({ name }) => name === routeName));
}

export function isRootScreen({ name }: { name: string }): boolean {
  return findSection(name)?.rootScreen.name === name;
}

export const officeLinking: LinkingOptions<ShellParamList> = {
  prefixes: [],
  config: {
    screens: {
      Office: {
        path: BASE_PATH,
        screens: Object.fromEntries(OFFICE_SCREENS.map(({ name, path }) => [name, path])),
      },
    },
  },
  // A link to a detail screen opens it on top of its section's root screen, so that Back works.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const route = state?.routes[0]?.state?.routes[0];
    const section = findSection(route?.name);
    if (!route || !section || isRootScreen(route)) return state;
    return {
      routes: [
        { name: 'Office', state: { index: 1, routes: [{ name: section.rootScreen.name }, route] } },
      ],
    };
  },
};

export const officeNavigationRef = createNavigationContainerRef<ShellParamList>();

/**
 * Removes the detail screens, so that a form with changes asks first. Earlier root screens stay in
 * the stack, because the browser's history mirrors it.
 */
export function openSection({ rootScreen: { name } }: OfficeSection): void {
  officeNavigationRef.dispatch((stackState) => {
    const rootRoutes = stackState.routes.filter(isRootScreen);
    const newRoute = { name, key: `${name}-${rootRoutes.length}` };
    const routes = rootRoutes.at(-1)?.name === name ? rootRoutes : [...rootRoutes, newRoute];
    return CommonActions.reset({ ...stackState, routes, index: routes.length - 1 });
  });
}
