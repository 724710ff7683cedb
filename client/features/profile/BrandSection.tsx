import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorText } from "@/components/Field";
import { FormField } from "@/components/FormField";
import { IconButton } from "@/components/IconButton";
import { flex, Row } from "@/components/Row";
import { useImage } from "@/data/hooks";
import { t } from "@/i18n";
import { pickLogo } from "@/platform/logo-picker";

import { LayoutChips } from "../preview/LayoutChips";
import { BrandPreview } from "./BrandPreview";
import { typedColour, type ReadProfile, type TypedProfile } from "./profile-form";
import { Swatches } from "./Swatches";

const BY_HAND = { shouldDirty: true, shouldValidate: true };
const LOGO_PROBLEMS = {
  picked: undefined,
  cancelled: undefined,
  denied: t.profile.logoDenied,
  unreadable: t.profile.logoUnreadable,
};

export function BrandSection({
  form,
}: {
  form: UseFormReturn<TypedProfile, unknown, ReadProfile>;
}) {
  const { control, setValue } = form;
  const [newLogo, logoPath, colorHex, pdfLayout] = useWatch({
    control,
    name: ["newLogo", "logoPath", "colorHex", "pdfLayout"],
  });
  const savedLogo = useImage(logoPath);
  const logo = newLogo ?? savedLogo ?? null;
  const [logoProblem, setLogoProblem] = useState<string>();

  async function chooseLogo() {
    const picked = await pickLogo();
    setLogoProblem(LOGO_PROBLEMS[picked.status]);
    if (picked.status === "picked") setValue("newLogo", picked.dataUri, BY_HAND);
  }

  function removeLogo() {
    setValue("newLogo", null, BY_HAND);
    setValue("logoPath", null, BY_HAND);
  }

  return (
    <Card title={t.profile.brand}>
      <BrandPreview control={control} logo={logo} />
      <LayoutChips
        look="bare"
        value={pdfLayout}
        onChange={(layout) => setValue("pdfLayout", layout, BY_HAND)}
      />
      <Row>
        <Button
          look="outlined"
          icon="image"
          label={logo ? t.profile.changeLogo : t.profile.pickLogo}
          onPress={chooseLogo}
          style={flex.fill}
        />
        {logo ? (
          <IconButton icon="trash-2" label={t.profile.removeLogo} onPress={removeLogo} />
        ) : null}
      </Row>
      <ErrorText message={logoProblem} />
      <Swatches
        value={typedColour.safeParse(colorHex).data}
        onChange={(hex) => setValue("colorHex", hex, BY_HAND)}
      />
      <FormField control={control} name="colorHex" keyboard="code" label={t.profile.hex} />
    </Card>
  );
}
