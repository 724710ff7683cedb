import { Card } from "./Card";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import type { Action } from "./useAction";

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: Action;
  danger?: boolean;
}

export function Menu({ actions }: { actions: MenuAction[] }) {
  return (
    <Card flush>
      {actions.map(({ label, ...row }) => (
        <ListRow bare key={label} title={label} {...row} />
      ))}
    </Card>
  );
}
