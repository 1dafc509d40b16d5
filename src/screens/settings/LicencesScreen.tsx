import { useState } from 'react';
import licences from '../../assets/licences.json';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Sheet } from '../../components/common/Sheet';

type Licence = (typeof licences.libraries)[number];

export function LicencesScreen() {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);

  function renderRow(licence: Licence) {
    return (
      <ListRow
        key={licence.name}
        title={licence.name}
        subtitle={licence.type}
        hasChevron
        onPress={() => setOpenLicence(licence)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Licences" subtitle="The open-source work in Rowlight" />
      <ScreenScrollView>
        <SectionLabel>Fonts</SectionLabel>
        <ListGroup>{licences.fonts.map(renderRow)}</ListGroup>
        <SectionLabel>Libraries</SectionLabel>
        <ListGroup>{licences.libraries.map(renderRow)}</ListGroup>
      </ScreenScrollView>
      <Sheet
        title={openLicence?.name ?? ''}
        subtitle={openLicence?.type}
        isOpen={openLicence !== null}
        onClose={() => setOpenLicence(null)}
      >
        <AppText variant="caption" color="secondaryText">
          {openLicence?.text}
        </AppText>
      </Sheet>
    </Screen>
  );
}
