import { ModalCard } from "../../components/overlays/ModalCard";
import { Scanner, type ScannerProps } from "./Scanner";

interface Props extends Omit<ScannerProps, "paused"> {
  title: string;
  onClose: () => void;
}

/** Reads one barcode over the screen, then closes. */
export function ScannerModal({ title, onClose, onScan, ...scanner }: Props) {
  return (
    <ModalCard title={title} onClose={onClose}>
      <Scanner
        {...scanner}
        onScan={(barcode) => {
          onClose();
          onScan(barcode);
        }}
      />
    </ModalCard>
  );
}
