import type { DecisionQueue } from '@crewstamp/core/office';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { FlatNamespace, ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '../../../components/icons/Icon';

/** Maps route names to their parameters. Each section adds its own by declaration merging. */
export interface OfficeRoutes {
  NotFound: undefined;
}

export type OfficeParamList = Pick<OfficeRoutes, keyof OfficeRoutes>;

export type OfficeNavigation = NativeStackNavigationProp<OfficeParamList>;

export type OfficeScreenProps<Name extends keyof OfficeRoutes> = NativeStackScreenProps<
  OfficeParamList,
  Name
>;

/** A translation key with its namespace, such as `people:title`. */
export type TitleKey = ParseKeys<['common', ...FlatNamespace[]]>;

export type OfficeScreen = {
  [Name in keyof OfficeRoutes]: {
    name: Name;
    /** The URL path below /office. */
    path: string;
    titleKey: TitleKey;
    component: ComponentType<OfficeScreenProps<Name>>;
  };
}[keyof OfficeRoutes];

export interface OfficeSection {
  icon: IconName;
  /** The drawer item opens this screen and shows its title. */
  rootScreen: OfficeScreen;
  /** These are pushed on top of the root screen. */
  detailScreens: OfficeScreen[];
  /** The drawer item's badge shows the sum of these counts. */
  badgeQueues?: DecisionQueue[];
}

export interface SectionGroup {
  headingKey?: TitleKey;
  sections: OfficeSection[];
}
