import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../styles/colors.js';
import { sizes } from '../../styles/spacing.js';
import { surfaces } from '../../styles/surfaces.js';
import { typography } from '../../styles/typography.js';
import { formatPhoneNumber } from '../../utils/phoneNumber.js';
import { Card } from '../Card.js';
import { Divider } from '../Divider.js';
import { PressableRow } from '../PressableRow.js';

function DetailContent({ icon: Icon, label, value }) {
  return (
    <>
      <Icon color={colors.primaryText} size={sizes.icon} />
      <View style={surfaces.labelAndValue}>
        <Text style={typography.body}>{label}</Text>
        <Text style={styles.value}>{value}</Text>
      </View>
    </>
  );
}

export function AccountDetailsCard({ phoneNumber, displayName, onEditName }) {
  return (
    <Card>
      <View accessible style={surfaces.row}>
        <DetailContent
          icon={Phone}
          label="Phone"
          value={phoneNumber && formatPhoneNumber(phoneNumber)}
        />
      </View>
      <Divider />
      <PressableRow accessibilityLabel={`Edit name: ${displayName}`} onPress={onEditName}>
        <DetailContent icon={UserRound} label="Name" value={displayName} />
        <Pencil color={colors.primaryText} size={sizes.smallIcon} />
      </PressableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { ...typography.bodyMuted, maxWidth: '100%' },
});
