import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { Rise } from '../../../components/Rise';
import { Row } from '../../../components/Row';
import { ScrollPage } from '../../../components/ScrollPage';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useAppDispatch } from '../../../store';
import { preferencesChanged } from '../../../store/preferences';
import { themedStyles } from '../../../theme/themedStyles';
import { tint } from '../../../theme/tokens';
import { useGrants, type GrantRequest } from '../../hooks/useGrants';
import { MEDIA_ONLY_LABEL } from '../../shell/AccessNeeded';
import { STEPS } from './steps';

export function OnboardingScreen() {
  const styles = useStyles();
  const { colours } = useTheme();
  const dispatch = useAppDispatch();
  const { request } = useGrants();
  const [step, setStep] = useState(STEPS[0]);
  const [refused, setRefused] = useState(false);
  const { asks } = step;
  const number = STEPS.indexOf(step) + 1;

  function advance() {
    const next = STEPS[number];
    setRefused(false);
    if (next) setStep(next);
    else dispatch(preferencesChanged({ onboarded: true }));
  }

  async function grant(which: GrantRequest) {
    const grants = await request(which);
    if (grants && asks?.isGranted(grants)) advance();
    else setRefused(true);
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollPage>
        <Rise key={number} style={styles.story}>
          <View style={[styles.halo, { backgroundColor: tint(colours[step.tone]) }]}>
            <Card bare style={styles.disc}>
              <Icon name={step.icon} tone={step.tone} size={64} />
            </Card>
          </View>
          <Text role="heading" aria-live="polite" variant="title" centred>
            {step.title}
          </Text>
          <Text variant="lead" tone="muted" centred>
            {step.body}
          </Text>
        </Rise>
        <Row
          accessible
          role="img"
          aria-label={`Step ${number} of ${STEPS.length}`}
          style={styles.dots}
        >
          {STEPS.map((each) => (
            <View key={each.title} style={[styles.dot, each === step && styles.dotHere]} />
          ))}
        </Row>
        {refused && (
          <Notice
            tone="amber"
            text="Android has not granted it. Try again, or skip it and grant it later."
          />
        )}
        {asks ? (
          <>
            <PillButton waits label="Grant" onPress={() => grant(asks.request)} />
            {asks.request === 'requestAllFiles' && (
              <PillButton
                waits
                kind="quiet"
                label={MEDIA_ONLY_LABEL}
                onPress={() => grant('requestMedia')}
              />
            )}
            <TextButton label="Skip" onPress={advance} />
          </>
        ) : (
          <PillButton label="Get started" onPress={advance} />
        )}
      </ScrollPage>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colours, radius, space }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  story: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingTop: space.xl },
  halo: {
    alignSelf: 'center',
    marginBottom: space.md,
    padding: space.xl,
    borderRadius: radius.pill,
  },
  disc: {
    width: 136,
    height: 136,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { justifyContent: 'center', padding: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colours.grey },
  dotHere: { width: 24, backgroundColor: colours.blue },
}));
