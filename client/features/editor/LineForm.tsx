import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ErrorText } from "@/components/Field";
import { flex, Row } from "@/components/Row";
import { toast } from "@/components/Toast";
import { SPACE } from "@/constants/theme";
import { useAccount } from "@/data/hooks";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { fold } from "@shared/text/fold";

import { KindChips } from "../forms/KindChips";
import { problemWith, typedPrice } from "../forms/typed";
import { UnitChips } from "../forms/UnitChips";
import { CheckedInput, useVisibleError } from "./CheckedInput";
import type { DraftLine, LineText } from "./draft";
import { changeLine, removeLine } from "./edits";
import { HeardWords } from "./HeardWords";
import { lineFields } from "./read-draft";
import { useEdit, type EditorPart } from "./useDraft";

const AMOUNT_FIELDS = ["quantity", "unit", "unitPrice"] as const;

export function LineForm({ draftKey, obstacle, line }: EditorPart & { line: DraftLine }) {
  const theme = useTheme();
  const { catalog } = useAccount();
  const edit = useEdit(draftKey);
  const { showsError, focusHandlers } = useVisibleError(obstacle);
  const change = (patch: Partial<DraftLine>) => edit(changeLine(line.key, patch));
  const errorIn = (field: keyof LineText) =>
    showsError(field, line[field]) ? problemWith(lineFields.shape[field], line[field]) : undefined;
  const bind = (field: keyof LineText) => ({
    ...focusHandlers(field),
    field,
    obstacle,
    lineKey: line.key,
    label: t.fields[field],
    value: line[field],
    error: errorIn(field),
    onChangeText: (typed: string) => change({ [field]: typed }),
  });
  const price = line.priceFromList ? undefined : typedPrice.safeParse(line).data;

  async function saveToList() {
    if (!price) return;
    const alike = await catalog.list({ search: price.description });
    const same = alike.find(
      ({ description, unit }) =>
        fold(description) === fold(price.description) && unit === price.unit,
    );
    await catalog.save(same?.id ?? null, price);
    change({ priceFromList: true });
    toast(t.editor.savedToList);
  }

  return (
    <View style={[styles.form, { backgroundColor: theme.card, borderColor: theme.border }]}>
      {line.heard ? <HeardWords words={line.heard} /> : null}
      <KindChips value={line.kind} onChange={(kind) => change({ kind })} />
      <CheckedInput {...bind("description")} keyboard="prose" />
      <Row style={styles.amounts}>
        <CheckedInput {...bind("quantity")} errorElsewhere keyboard="decimal" style={flex.fill} />
        <CheckedInput {...bind("unit")} errorElsewhere keyboard="code" style={flex.fill} />
        <CheckedInput
          {...bind("unitPrice")}
          errorElsewhere
          keyboard="decimal"
          style={styles.price}
        />
      </Row>
      {AMOUNT_FIELDS.map((field) => (
        <ErrorText key={field} message={errorIn(field)} />
      ))}
      <UnitChips value={line.unit} onChange={(unit) => change({ unit })} />
      <Row wrap style={styles.links}>
        <Button
          look="plain"
          icon="trash-2"
          color={theme.error}
          label={t.editor.removeItem}
          onPress={() => edit(removeLine(line.key))}
        />
        {price && (
          <Button look="plain" icon="tag" label={t.editor.saveToList} onPress={saveToList} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, borderTopWidth: 1 },
  amounts: { alignItems: "flex-end", columnGap: SPACE.sm },
  price: { flex: 1.6, minWidth: 0 },
  links: { justifyContent: "space-between", rowGap: 0, marginTop: -SPACE.sm },
});
