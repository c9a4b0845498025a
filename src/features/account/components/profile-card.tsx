import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../../components/card";
import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { useUser } from "../../../core/auth/auth-hooks";
import { useProfile } from "../../../core/records/record-hooks";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { getProfileInitials } from "../domain/profile";

const AVATAR_SIZE = 60;

export function ProfileCard(): ReactNode {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { email } = useUser();
  const { name, practiceName } = useProfile();
  const initials = getProfileInitials(name);
  const details = name ? practiceName : t("profile.emptyDetails");

  return (
    <Card style={styles.card} onPress={() => navigation.navigate("Profile")}>
      {!isCompact && (
        <View aria-hidden style={styles.avatar}>
          {initials ? (
            <Text variant="heading" color="onPrimary" allowFontScaling={false}>
              {initials}
            </Text>
          ) : (
            <Icon icon={UserRound} color="onPrimary" size={AVATAR_SIZE / 2} />
          )}
        </View>
      )}
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {name || t("profile.emptyName")}
        </Text>
        {details ? (
          <Text variant="label" color="primary" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {email}
        </Text>
      </View>
      <Icon icon={ChevronRight} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
