import { addQuotes, demoItems } from '@/dev/lab/quotes';
import { HOUR } from '@/lib/time';

import type { DemoPeople } from './people';

const quote = (hoursAgo: number, recipientName: string | null, codes: string, discountPct = 0) => ({
  createdAt: Date.now() - hoursAgo * HOUR,
  recipientName,
  items: demoItems(...codes.split(' ')),
  discountPct,
});

/** Quotes by two colleagues. The oldest has lower prices than the menu, as a duplicate will say. */
export async function seedQuotes({ client, colleague, hospitalClient }: DemoPeople) {
  const old = quote(1100, 'Sunrise Apartments health camp', 'CBC GLU-F LIP LFT RFT TFT', 15);
  const atOldPrices = old.items.map((it, index) => (index % 2 ? it : { ...it, mrp: it.mrp - 30 }));
  await Promise.all([
    addQuotes(client, [
      quote(0.6, 'Mira Rao', 'LIP A1C GLU-F', 10),
      quote(21.3, 'सुनीता देशपांडे', 'TFT VITD', 7.5),
      quote(74.8, null, 'NS1 CBC'),
      { ...old, items: atOldPrices },
    ]),
    addQuotes(colleague, [
      quote(2.2, 'Dr Kavya Iyer', 'CBC ESR LFT RFT', 12),
      quote(49.5, 'Joseph Mathew', 'A1C RFT', 5),
    ]),
    addQuotes(hospitalClient, [quote(5, 'Dev Malhotra', 'CBC LFT RFT', 20)]),
  ]);
}
