import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { MAX_BADGE_COUNT } from '../../../components/navigation/CountBadge';
import {
  DrawerContent,
  DrawerHeading,
  DrawerItem,
} from '../../../components/navigation/DrawerContent';
import { useOfficeSession } from '../../../hooks/office/session';
import { useItemCount } from '../../../hooks/office/useItemCount';
import { SECTION_GROUPS } from '../sections';
import { findSection, OFFICE_SCREENS, openSection } from './routing';
import type { OfficeSection } from './section';
import { useTitleTranslation } from './useTitleTranslation';

interface SectionItemProps {
  section: OfficeSection;
  isActive: boolean;
  onPress: () => void;
}

function SectionItem({ section, ...itemProps }: SectionItemProps): ReactElement {
  const translateTitle = useTitleTranslation();
  const badgeCount = useItemCount(section.badgeSource, MAX_BADGE_COUNT + 1);
  return (
    <DrawerItem
      {...itemProps}
      label={translateTitle(section.rootScreen.titleKey)}
      icon={section.icon}
      badgeCount={badgeCount}
    />
  );
}

export function OfficeDrawer({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const translateTitle = useTitleTranslation();
  const { company } = useOfficeSession();
  const [stackRoute] = state.routes;
  const routeName = stackRoute && getFocusedRouteNameFromRoute(stackRoute);
  const activeSection = findSection(routeName ?? OFFICE_SCREENS[0]?.name);

  return (
    <DrawerContent caption={company.name}>
      {SECTION_GROUPS.map(({ headingKey, sections }, groupIndex) => (
        <Fragment key={groupIndex}>
          {headingKey && <DrawerHeading label={translateTitle(headingKey)} />}
          {sections.map((section) => (
            <SectionItem
              key={section.rootScreen.name}
              section={section}
              isActive={section === activeSection}
              onPress={() => {
                navigation.closeDrawer();
                openSection(section);
              }}
            />
          ))}
        </Fragment>
      ))}
    </DrawerContent>
  );
}
