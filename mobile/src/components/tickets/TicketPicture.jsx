import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { colors } from '../../theme';
import { longDate } from '../../utils/dateText';
import { TicketCode } from './TicketCode';

export const PICTURE = { width: 720, height: 1000 };
const CODE_SIZE = 588;
const PREVIEW_SCALE = 0.32;
// SVG text does not wrap, so a long line shrinks. A bold letter is about this wide for its size.
const LETTER_WIDTH = 0.62;

function Line({ y, size, color, bold, children }) {
  const fitting = (PICTURE.width - 60) / (children.length * LETTER_WIDTH);
  return (
    <SvgText
      x={PICTURE.width / 2}
      y={y}
      textAnchor="middle"
      fontFamily="Helvetica, Arial, sans-serif"
      fontSize={Math.min(size, fitting)}
      fontWeight={bold ? '700' : '400'}
      fill={colors[color]}
    >
      {children}
    </SvgText>
  );
}

/** A ticket as one drawing, which `ref.current.toDataURL` turns into a PNG. */
export function TicketPicture({ ref, ticket, parkName = 'Park ticket' }) {
  const { width, height } = PICTURE;
  return (
    <Svg
      ref={ref}
      width={width * PREVIEW_SCALE}
      height={height * PREVIEW_SCALE}
      viewBox={`0 0 ${width} ${height}`}
    >
      <Rect width={width} height={height} fill={colors.white} />
      <Rect width={width} height={270} fill={colors.navy} />
      <Line y={66} size={30} color="orangeOnNavy" bold>
        {parkName}
      </Line>
      <Line y={134} size={52} color="onNavy" bold>
        {ticket.holderName}
      </Line>
      <Line y={188} size={30} color="onNavyMuted">
        {ticket.productName}
      </Line>
      <Line y={232} size={30} color="onNavyMuted">
        {longDate(ticket.visitDate)}
      </Line>
      <G transform={`translate(${(width - CODE_SIZE) / 2} 290)`}>
        <TicketCode payload={ticket.qrPayload} size={CODE_SIZE} />
      </G>
      <Line y={930} size={48} color="ink" bold>
        {ticket.shortCode}
      </Line>
    </Svg>
  );
}
