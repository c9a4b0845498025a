import type { ReactElement, ReactNode, SyntheticEvent } from "react";
import { createPortal } from "react-dom";
import { createRoot } from "react-dom/client";

interface DialogContent {
  readonly title: string;
  /** Maps each action to its button's label. The first is the default action. */
  readonly actions: Readonly<Record<string, string>>;
  readonly children: ReactNode;
}

interface SystemDialogProps extends DialogContent {
  /** `action` is empty when Escape closed the dialog. */
  readonly onClose: (action: string) => void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}

// React events bubble through a portal, and would press the control that rendered it.
function stopPropagation(event: SyntheticEvent): void {
  event.stopPropagation();
}

/** Replaces a dialog that the operating system shows above the app. */
export function SystemDialog({
  title,
  actions,
  children,
  onClose,
}: SystemDialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label={title}
      onClick={stopPropagation}
      onKeyDown={stopPropagation}
      onClose={(event) => onClose(event.currentTarget.returnValue)}
    >
      <form method="dialog">
        <h2>{title}</h2>
        {children}
        <footer>
          {Object.entries(actions).map(([action, label], index) => (
            <button key={action} value={action} formNoValidate={index > 0}>
              {label}
            </button>
          ))}
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}

/** Shows a dialog outside the app's tree, and resolves with the action that closed it. */
export async function showSystemDialog(
  content: DialogContent,
): Promise<string> {
  const root = createRoot(document.createElement("div"));
  const action = await new Promise<string>((resolve) => {
    root.render(<SystemDialog {...content} onClose={resolve} />);
  });
  root.unmount();
  return action;
}
