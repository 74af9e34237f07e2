import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { z } from "zod";
import { describeIssue } from "@/components/forms/schemas";
import { adminStrings } from "@/features/admin/strings";
import { authStrings } from "@/features/auth/strings";
import { boardsStrings } from "@/features/boards/strings";
import { changesStrings } from "@/features/changes/strings";
import { checkActStrings } from "@/features/checkAct/strings";
import { controlChartsStrings } from "@/features/controlCharts/strings";
import { directoryStrings } from "@/features/directory/strings";
import { doHubStrings } from "@/features/doHub/strings";
import { filesStrings } from "@/features/files/strings";
import { historyStrings } from "@/features/history/strings";
import { homeStrings } from "@/features/home/strings";
import { indicatorsStrings } from "@/features/indicators/strings";
import { manufacturingStrings } from "@/features/manufacturing/strings";
import { messagesStrings } from "@/features/messages/strings";
import { metricsStrings } from "@/features/metrics/strings";
import { monitoringStrings } from "@/features/monitoring/strings";
import { outputsStrings } from "@/features/outputs/strings";
import { planHubStrings } from "@/features/planHub/strings";
import { profileStrings } from "@/features/profile/strings";
import { projectsStrings } from "@/features/projects/strings";
import { queueStrings } from "@/features/queue/strings";
import { recordsStrings } from "@/features/records/strings";
import { salesOrdersStrings } from "@/features/salesOrders/strings";
import { scanStrings } from "@/features/scan/strings";
import { spreadsheetsStrings } from "@/features/spreadsheets/strings";
import { stockStrings } from "@/features/stock/strings";
import { topicsStrings } from "@/features/topics/strings";
import { commonStrings } from "./commonStrings";

/** One namespace per feature. */
const english = {
  common: commonStrings,
  admin: adminStrings,
  auth: authStrings,
  boards: boardsStrings,
  changes: changesStrings,
  checkAct: checkActStrings,
  controlCharts: controlChartsStrings,
  directory: directoryStrings,
  doHub: doHubStrings,
  files: filesStrings,
  history: historyStrings,
  home: homeStrings,
  indicators: indicatorsStrings,
  manufacturing: manufacturingStrings,
  messages: messagesStrings,
  metrics: metricsStrings,
  monitoring: monitoringStrings,
  outputs: outputsStrings,
  planHub: planHubStrings,
  profile: profileStrings,
  projects: projectsStrings,
  queue: queueStrings,
  records: recordsStrings,
  salesOrders: salesOrdersStrings,
  scan: scanStrings,
  spreadsheets: spreadsheetsStrings,
  stock: stockStrings,
  topics: topicsStrings,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

export function setUpI18n() {
  void i18next.use(initReactI18next).init({
    lng: "en",
    defaultNS: "common",
    resources: { en: english },
    initAsync: false,
    // React escapes text, and user text must never be read as a key or a placeholder.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  z.config({ customError: describeIssue });
}
