import { useRef } from 'react';
import { DevRow } from '../panel/DevRow';
import { DevSheet } from '../panel/DevSheet';

const FRAME_STYLE = { alignSelf: 'center', width: '57mm', height: 440, background: 'white' };
const PAGE_SEPARATOR_STYLE =
  '<style>section { padding-bottom: 6mm; border-bottom: 3mm solid lightgray; }</style>';

/** Previews the HTML that a phone would turn into a PDF. It needs a browser. */
export function DocumentSheet({ title, html, onClose }) {
  const frameRef = useRef(null);

  return (
    <DevSheet title={title} onClose={onClose}>
      <iframe
        ref={frameRef}
        title={title}
        srcDoc={html + PAGE_SEPARATOR_STYLE}
        sandbox="allow-modals allow-same-origin"
        style={FRAME_STYLE}
      />
      <DevRow
        title="Print or save as PDF"
        subtitle="Opens the browser's print dialog"
        onPress={() => frameRef.current.contentWindow.print()}
      />
    </DevSheet>
  );
}
