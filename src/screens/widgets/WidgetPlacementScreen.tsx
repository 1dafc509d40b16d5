import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useToast } from '../../components/common/ToastProvider';
import { WidgetBackdrop } from '../../components/widgets/WidgetBackdrop';
import { WidgetView } from '../../components/widgets/WidgetView';
import { useActiveConnection } from '../../hooks/useConnections';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsPinSupported, useWidgets } from '../../hooks/useWidgets';
import type { WidgetConfig } from '../../store/records/widgets';
import { getTint } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes/root';
import { getPlacementSteps } from './placementSteps';
import { WidgetNotices } from './WidgetNotices';

function StepList({ steps }: { steps: string[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="label" color="accent" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

export function WidgetPlacementScreen({ navigation, route }: RootScreenProps<'WidgetPlacement'>) {
  const { widgetStore } = useRuntime().services;
  const connection = useActiveConnection();
  const widget = useWidgets(connection.id).find(({ config }) => config.id === route.params.widgetId);
  const isPinSupported = useIsPinSupported();
  const showToast = useToast();

  function requestPin({ id, size }: WidgetConfig) {
    widgetStore
      .requestPin(id, size)
      .catch(() =>
        showToast('Your home screen did not accept it. Follow the steps instead.', { isError: true }),
      );
  }

  return (
    <Screen>
      <ScreenHeader title="Place your widget" subtitle={connection.label} />
      <ScreenScrollView>
        {widget && (
          <>
            <WidgetBackdrop>
              <WidgetView snapshot={widget.snapshot} size={widget.config.size} />
            </WidgetBackdrop>
            <WidgetNotices />
            <SectionLabel>{isPinSupported ? 'To place it by hand' : 'How to place it'}</SectionLabel>
            <StepList steps={getPlacementSteps(widget.snapshot.title, widget.config.size)} />
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {widget && isPinSupported && (
          <Button label="Add to home screen" icon="plus" onPress={() => requestPin(widget.config)} />
        )}
        <Button label="Done" variant={isPinSupported ? 'outlined' : 'filled'} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTint(colors.accent),
    borderRadius: radius.pill,
  },
  stepText: { flex: 1 },
}));
