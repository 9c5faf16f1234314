import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Screen, SettingsGroup, SettingsRow, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { resolveColors } from '@/design';
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '@/design/logo';
import { useStyles } from '@/styles/about.styles';
import type { RootScreenProps } from '@/types/navigation';

// The launcher icon has the same colours in both themes.
const LOGO_COLOR = resolveColors('light').sand;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const styles = useStyles();
  const { appVersion } = useServices().platform.device;

  return (
    <Screen title="About">
      <View style={styles.identity}>
        <View style={styles.logo} aria-hidden>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
          >
            <Path d={LOGO_PATH} fill={LOGO_COLOR} fillRule="evenodd" />
          </Svg>
        </View>
        <StyledText variant="headline">OhAlso</StyledText>
        <StyledText color="textSecondary" selectable>{`Version ${appVersion}`}</StyledText>
      </View>
      <SettingsGroup title="Privacy">
        <SettingsRow
          icon="phone-portrait-outline"
          title="Your thoughts stay on this phone"
          description="No account, ads or tracking. With AI and backup off, OhAlso doesn't use the internet. Speech becomes text on the phone."
        />
        <SettingsRow
          icon="sparkles-outline"
          title="AI is off until you turn it on"
          description="Then the text you ask it about goes to the address you entered, and nowhere else. Recordings are never sent to it."
        />
        <SettingsRow
          icon="cloud-upload-outline"
          title="Backup is off until you turn it on"
          description="Then a copy goes to a private folder in your own Google Drive. Your AI key is never in it."
        />
        <SettingsRow
          icon="bug-outline"
          title="Crash logs are never sent"
          description="They hold none of your words. You can read, share or clear them."
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="code-slash-outline"
          title="Open-source licences"
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>
    </Screen>
  );
}
