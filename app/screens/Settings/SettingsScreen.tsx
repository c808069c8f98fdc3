import { useNavigation } from '@react-navigation/native';
import { capitalize } from 'es-toolkit';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { LinkRow } from '../../../components/LinkRow';
import { ScrollPage } from '../../../components/ScrollPage';
import { SectionTitle } from '../../../components/SectionTitle';
import { THEME_CHOICES } from '../../../domain/preferences';
import { useAppDispatch, useAppSelector } from '../../../store';
import { preferencesChanged } from '../../../store/preferences';
import { ThresholdSlider } from '../../files/ThresholdSlider';
import { Screen } from '../../shell/Screen';
import { HistorySetting } from '../Timeline/HistorySetting';
import { RetentionSetting } from './RetentionSetting';

const THEMES = THEME_CHOICES.map((value) => ({ value, label: capitalize(value) }));

export function SettingsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(({ preferences }) => preferences.theme);
  return (
    <Screen tab title="Settings">
      <ScrollPage>
        <Card>
          <Caption look={{ icon: 'theme-light-dark', tone: 'blue' }} title="Theme" />
          <Choices
            layout="fill"
            label="Theme"
            choices={THEMES}
            value={theme}
            onChange={(next) => dispatch(preferencesChanged({ theme: next }))}
          />
        </Card>

        <SectionTitle>Cleaning</SectionTitle>
        <RetentionSetting />
        <Card>
          <Caption
            look={{ icon: 'file-search-outline', tone: 'orange' }}
            title="Large files"
            detail="The size from which a file counts as large"
          />
          <ThresholdSlider />
        </Card>
        <Card bare>
          <LinkRow
            look={{ icon: 'pin-outline', tone: 'purple' }}
            title="Kept files and folders"
            detail="Never suggested or auto-cleaned"
            onPress={() => navigation.navigate('Kept')}
          />
          <LinkRow
            look={{ icon: 'broom', tone: 'green' }}
            title="Auto-clean"
            detail="Bin Safe items on a schedule"
            onPress={() => navigation.navigate('AutoClean')}
          />
        </Card>

        <SectionTitle>Privacy</SectionTitle>
        <Card bare>
          <LinkRow
            look={{ icon: 'lock-outline', tone: 'blue' }}
            title="App lock"
            detail="A PIN, fingerprint or face"
            onPress={() => navigation.navigate('LockSettings')}
          />
          <LinkRow
            look={{ icon: 'shield-check-outline', tone: 'green' }}
            title="Permissions audit"
            detail="What Unstow may do, and why"
            onPress={() => navigation.navigate('PermissionsAudit')}
          />
          <HistorySetting />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
