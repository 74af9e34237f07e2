import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionBar, FieldGroup, Section, Select } from "@/components";
import { joinDetails } from "@/formatting";
import { AmbiguityCard } from "./AmbiguityCard";
import { getMapping, type ColumnMapping, type ImportOptions } from "./importOptions";
import { StepScreen, type StepProps } from "./StepScreen";

/** The server looks for the header in this many rows. */
const headerRowCount = 30;

const maxSampleTextLength = 80;

/** Returns only the first sample when the joined text exceeds maxSampleTextLength. */
function joinSamples(samples: string[]): string | undefined {
  const text = joinDetails(...samples);
  return text.length <= maxSampleTextLength ? text : samples[0];
}

export function ColumnsStep({ flow, result }: StepProps) {
  const { t } = useTranslation("spreadsheets");
  const { fields, columns, sheetNames } = result;
  const [editedMapping, setEditedMapping] = useState<ColumnMapping>();
  const mapping = editedMapping ?? getMapping(fields);
  const missingLabels = fields
    .filter(({ key, required }) => required && mapping[key] === undefined)
    .map(({ label }) => label);
  const encodingAmbiguity = flow.ambiguities.find(({ option }) => option === "encoding");
  const isReadable = !result.ambiguities.some(({ option }) => option === "encoding");

  /** Resets mapping and excludedRows, whose indexes are valid only for the previous layout. */
  function changeLayout(changes: ImportOptions) {
    setEditedMapping(undefined);
    flow.send({ ...changes, mapping: undefined, excludedRows: undefined });
  }

  const columnOptions = columns.map(({ index, header, samples }) => ({
    value: index,
    label: header,
    description: joinSamples(samples),
  }));
  const headerRowOptions = Array.from(
    { length: Math.max(headerRowCount, result.headerRow) + 1 },
    (_, row) => ({ value: row, label: row === 0 ? t("columns.noHeader") : t("row", { row }) }),
  );

  return (
    <StepScreen
      flow={flow}
      footer={
        <ActionBar
          primary={{
            label: t("columns.continue"),
            isLoading: flow.isBusy,
            onPress: () =>
              flow.send({ mapping, sheet: result.sheet, headerRow: result.headerRow }, "preview"),
          }}
          disabledReason={
            isReadable
              ? missingLabels.length > 0 &&
                t("columns.missing", { labels: missingLabels.join(", ") })
              : t("questions.unanswered")
          }
          errorMessage={flow.errorMessage}
        />
      }
    >
      {encodingAmbiguity && (
        <AmbiguityCard
          ambiguity={encodingAmbiguity}
          value={flow.options.encoding}
          onChange={(encoding) => changeLayout({ encoding, headerRow: undefined })}
        />
      )}
      {isReadable && (
        <>
          <Section title={t("columns.title")}>
            <FieldGroup>
              {fields.map(({ key, label, required }) => {
                const sample = columns.find(({ index }) => index === mapping[key])?.samples[0];
                return (
                  <Select
                    key={key}
                    label={label}
                    isOptional={!required}
                    hint={sample && t("columns.sample", { sample })}
                    options={columnOptions}
                    value={mapping[key] ?? null}
                    onChange={(index) =>
                      setEditedMapping({ ...mapping, [key]: index ?? undefined })
                    }
                  />
                );
              })}
            </FieldGroup>
          </Section>
          <Section title={t("columns.layout")}>
            <FieldGroup>
              {sheetNames.length > 1 && (
                <Select
                  label={t("columns.sheet")}
                  options={sheetNames.map((name) => ({ value: name, label: name }))}
                  value={result.sheet ?? null}
                  onChange={(sheet) =>
                    changeLayout({ sheet: sheet ?? undefined, headerRow: undefined })
                  }
                />
              )}
              <Select
                label={t("columns.headerRow")}
                options={headerRowOptions}
                value={result.headerRow}
                onChange={(row) => changeLayout({ headerRow: row ?? undefined })}
              />
            </FieldGroup>
          </Section>
        </>
      )}
    </StepScreen>
  );
}
