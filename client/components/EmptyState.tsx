import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import type { BannerAction } from "./Banner";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  message: string;
  action?: BannerAction;
}

export function EmptyState({ icon, message, action }: Props) {
  const { ink } = useTheme().tints.info;
  return (
    <View style={styles.empty}>
      <View style={[styles.ring, { backgroundColor: `${ink}12` }]}>
        <View style={[styles.ring, { backgroundColor: `${ink}1F` }]}>
          <Icon name={icon} color={ink} size={32} />
        </View>
      </View>
      <AppText type="headline" style={styles.message}>
        {message}
      </AppText>
      {action && <Button look="outlined" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: SPACE.xl, padding: SPACE.xxl, paddingTop: SPACE.xxxl },
  ring: { padding: SPACE.xl, borderRadius: RADIUS.pill },
  message: { textAlign: "center", maxWidth: 280 },
  action: { paddingHorizontal: SPACE.xxl },
});
