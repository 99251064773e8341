import QRCode from 'react-native-qrcode-svg';

import { colors } from '../../theme';

// A payload is 41 modules wide, and scanners need 4 blank ones around it.
const MARGIN_SHARE = 4 / 41;

/** A QR code, black on white whatever the theme. `size` includes its margin. */
export function TicketCode({ payload, size }) {
  return (
    <QRCode
      value={payload}
      size={size}
      quietZone={size * MARGIN_SHARE}
      color={colors.black}
      backgroundColor={colors.white}
    />
  );
}
