import { useTranslation } from "react-i18next";
import type { IssuedInvitation } from "@/api";
import { useDates } from "@/formatting";
import { useAppSelector } from "@/store/hooks";
import { CodeSheet, type CodeSheetProps } from "./CodeSheet";

type InvitationCodeSheetProps = Pick<CodeSheetProps, "extraAction" | "onClose"> & {
  invitation: IssuedInvitation;
};

export function InvitationCodeSheet({ invitation, ...sheet }: InvitationCodeSheetProps) {
  const { t } = useTranslation("admin");
  const dates = useDates();
  const server = useAppSelector((state) => state.session.serverUrl);
  const { code, email, expiresAt, isEmailSent } = invitation;
  const outcome = isEmailSent ? "sent" : "notSent";
  const date = dates.formatLongDate(dates.toLocalDate(expiresAt));
  return (
    <CodeSheet
      {...sheet}
      code={code}
      shareText={t("invitations.shareText", { server, code })}
      title={t(`invitations.${outcome}Title`)}
      message={t(`invitations.${outcome}Message`, { email, date })}
      warning={!isEmailSent && t("invitations.notSentWarning")}
    />
  );
}
