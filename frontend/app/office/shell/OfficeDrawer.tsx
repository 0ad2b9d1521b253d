import type { DecisionCounts } from '@crewstamp/core/office';
import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import {
  DrawerContent,
  DrawerHeading,
  DrawerItem,
} from '../../../components/navigation/DrawerContent';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useDecisionCounts } from '../../../hooks/office/decisionCounts';
import { useOfficeSession } from '../../../hooks/office/session';
import { useHasTouchScreen } from '../../../hooks/office/useHasTouchScreen';
import { SECTION_GROUPS } from '../sections';
import { findSection, OFFICE_SCREENS, openSection } from './routing';
import type { OfficeSection } from './section';
import { useTitleTranslation } from './useTitleTranslation';

const ITEM_STYLE = { display: 'grid', scrollMarginBlock: TOUCH_TARGET_SIZE };
/** Compact items share the drawer's spare height, so that all sections show without scrolling. */
const COMPACT_ITEM_STYLE = { ...ITEM_STYLE, flexGrow: 1, maxHeight: TOUCH_TARGET_SIZE };

function getBadgeCount({ badgeQueues = [] }: OfficeSection, counts: DecisionCounts): number {
  return badgeQueues.reduce((total, queue) => total + counts[queue], 0);
}

function scrollToItem(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

export function OfficeDrawer({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const translateTitle = useTitleTranslation();
  const { company } = useOfficeSession();
  const { data: decisionCounts } = useDecisionCounts();
  const [stackRoute] = state.routes;
  const routeName = stackRoute && getFocusedRouteNameFromRoute(stackRoute);
  const activeSection = findSection(routeName ?? OFFICE_SCREENS[0]?.name);
  const isCompact = !useHasTouchScreen();

  return (
    <DrawerContent caption={company.name}>
      {SECTION_GROUPS.map(({ headingKey, sections }, groupIndex) => (
        <Fragment key={groupIndex}>
          {headingKey && <DrawerHeading label={translateTitle(headingKey)} />}
          {sections.map((section) => (
            <div
              style={isCompact ? COMPACT_ITEM_STYLE : ITEM_STYLE}
              key={section.rootScreen.name}
              ref={section === activeSection ? scrollToItem : null}
            >
              <DrawerItem
                isCompact={isCompact}
                label={translateTitle(section.rootScreen.titleKey)}
                icon={section.icon}
                badgeCount={decisionCounts && getBadgeCount(section, decisionCounts)}
                isActive={section === activeSection}
                onPress={() => {
                  navigation.closeDrawer();
                  openSection(section);
                }}
              />
            </div>
          ))}
        </Fragment>
      ))}
    </DrawerContent>
  );
}
