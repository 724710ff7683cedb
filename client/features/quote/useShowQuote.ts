import { CommonActions } from "@react-navigation/native";

import { useAccount } from "@/data/hooks";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { Quote } from "@shared/model/quote";

import { sendPdf } from "./sending";

const STEPS_TO_A_QUOTE = ["Voice", "Editor", "Preview", "Quote"];

/** Ends the making of a quote on its own screen, with no way back into the steps that led there. */
export function useShowQuote() {
  const account = useAccount();
  const navigation = useAppNavigation();
  const show = ({ id }: Quote) =>
    navigation.dispatch((state) => {
      const before = state.routes.filter((route) => !STEPS_TO_A_QUOTE.includes(route.name));
      const routes = [
        ...before.map(({ key, name, params }) => ({ key, name, params })),
        { name: "Quote", params: { quoteId: id } },
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  const showAndSend = (quote: Quote) => {
    show(quote);
    void sendPdf(account, quote.id, quote.status === "draft");
  };
  return { show, showAndSend };
}
