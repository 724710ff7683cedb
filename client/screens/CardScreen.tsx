import { useWatch } from "react-hook-form";
import * as z from "zod";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormField } from "@/components/FormField";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { toast } from "@/components/Toast";
import type { ScreenProps } from "@/constants/routes";
import { useAccount, useAccountState, useUser } from "@/data/hooks";
import { CardLink } from "@/features/card/CardLink";
import { CardPreview } from "@/features/card/CardPreview";
import { typedLine, typedPhone } from "@/features/forms/typed";
import { useGuardedForm } from "@/features/forms/useGuardedForm";
import { t } from "@/i18n";
import { formatPhone } from "@shared/brazil/phone";
import { LIMITS } from "@shared/model/limits";

const cardForm = z.object({
  name: typedLine(LIMITS.name, t.invalid.required),
  profession: typedLine(LIMITS.name),
  city: typedLine(LIMITS.name),
  whatsapp: typedPhone,
});

export function CardScreen({ navigation }: ScreenProps<"Card">) {
  const account = useAccount();
  const user = useUser();
  const card = useAccountState((state) => state.card);
  const { name, profession, city, whatsapp } = card ?? { ...user, name: user.businessName };
  const { form } = useGuardedForm(cardForm, {
    name,
    profession,
    city,
    whatsapp: whatsapp && formatPhone(whatsapp),
  });
  const { control } = form;
  const typed = useWatch({ control });

  const save = form.handleSubmit(async (content) => {
    await account.saveCard(content);
    form.reset(form.getValues());
    toast(t.common.saved);
  });

  return (
    <Screen
      title={t.card.title}
      onBack={navigation.goBack}
      footer={<Button label={t.common.save} onPress={save} />}
    >
      <ScrollBody>
        <CardPreview {...typed} />
        <CardLink card={card} />
        <Card>
          <FormField control={control} name="name" keyboard="name" label={t.fields.name} />
          <FormField
            control={control}
            name="profession"
            keyboard="sentence"
            label={t.fields.profession}
          />
          <FormField control={control} name="city" keyboard="name" label={t.fields.city} />
          <FormField control={control} name="whatsapp" keyboard="phone" label={t.fields.whatsapp} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
