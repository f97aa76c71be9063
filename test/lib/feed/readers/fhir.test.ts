import { BASE64, concept, fhir, pdfsOf, read, readAll, statesOf, to } from './messages';

const { bundle, patient, request, specimen, report, observation, document } = fhir;
const presentedForm = [{ contentType: 'application/pdf', data: BASE64 }];

test('an ABDM record is one update, with its PDF once', async () => {
  const update = await read(
    bundle(
      { resourceType: 'Composition', id: '1', identifier: { value: 'c' } },
      patient({
        name: [{ text: 'Mira Rao' }],
        telecom: [{ system: 'phone', value: '9876543210' }],
      }),
      report({
        basedOn: [to('ServiceRequest/1')],
        specimen: [to('urn:uuid:Specimen1')],
        result: [to('https://lis.example/fhir/Observation/1/_history/2')],
        issued: '2027-01-08T12:00:00Z',
        presentedForm,
      }),
      request({ code: concept('20109005'), requester: to('PractitionerRole/1') }),
      {
        resourceType: 'PractitionerRole',
        id: '1',
        practitioner: { display: 'Dr Bhat' },
        organization: { display: 'Lakeview' },
      },
      specimen({ collection: { collectedDateTime: '2027-01-08T08:05:00' } }),
      observation(),
      document()
    )
  );
  expect(update).toMatchObject({
    kind: 'FHIR DiagnosticReport',
    ids: ['R-9', 'LV-12'],
    clientFields: [{ field: 'ServiceRequest.requester', value: 'Lakeview' }],
    patientName: 'Mira Rao',
    patient: { patientAge: '34', patientMobile: '+919876543210', referringDoctor: 'Dr Bhat' },
    collectedAt: Date.parse('2027-01-08T08:05+05:30'),
    tests: [{ code: 'LYTES', otherCodes: ['20109005'], at: Date.parse('2027-01-08T12:00Z') }],
    critical: [{ testCode: 'LYTES', value: 'Potassium 7.1 mmol/L' }],
  });
  expect(pdfsOf(update)).toEqual([BASE64]);
});

test.each([
  [report({ status: 'partial' }), 'preliminary'],
  [report(), 'final'],
  [report({ status: 'appended' }), 'corrected'],
  [report({ status: 'entered-in-error' }), 'retracted'],
  [report({ status: 'cancelled' }), 'cancelled'],
  [report({ status: 'unknown' }), 'in_progress'],
  [request(), 'ordered'],
  [request({ status: 'completed' }), 'in_progress'],
  [request({ status: 'revoked' }), 'cancelled'],
])('a status is read: %#', async (resource, state) => {
  expect(statesOf(await read(resource))).toBe(`LYTES ${state}`);
});

test('an unsatisfactory specimen rejects its own tests, or alone its sample', async () => {
  const spoiled = specimen({ status: 'unsatisfactory', condition: [{ text: 'Clotted' }] });
  expect(await read(spoiled)).toMatchObject({ sample: 'rejected', reason: 'Clotted' });
  const orders = [
    request({ specimen: [to('Specimen/1')] }),
    request({ id: '2', code: concept('TSH') }),
  ];
  const update = await read(bundle(spoiled, ...orders));
  expect([update.sample, statesOf(update)]).toEqual([null, 'LYTES rejected, TSH ordered']);
});

test('one report for several orders covers each of them', async () => {
  const orders = [request(), request({ id: '2', code: concept('K') })];
  const whole = report({
    code: concept('11502-2'),
    basedOn: [to('ServiceRequest/1'), to('ServiceRequest/2')],
    result: [to('Observation/1')],
  });
  const update = await read(bundle(whole, ...orders, observation()));
  expect(statesOf(update)).toBe('LYTES final, K final');
  expect(update.critical).toEqual([{ testCode: 'K', value: '7.1 mmol/L' }]);
});

test('contained panels are walked once, and one analyte in error is not its test', async () => {
  const contained = [
    observation({
      id: 'panel',
      interpretation: null,
      hasMember: [to('#panel'), to('#1'), to('#2')],
    }),
    observation(),
    observation({ id: '2', code: concept('NA'), status: 'entered-in-error' }),
  ];
  const update = await read(report({ contained, result: [to('#panel')] }));
  expect([statesOf(update), update.critical.length]).toEqual(['LYTES final', 1]);
});

test('two patients never share an update, nor an id', async () => {
  const other = { name: [{ text: 'Anjali Das' }] };
  const reports = [report(), report({ id: '2', subject: to('Patient/2'), presentedForm })];
  const updates = await readAll(bundle(patient(), patient({ ...other, id: '2' }), ...reports));
  expect(updates.map(it => [it.patientName, it.pdfs.length])).toEqual([
    ['Mira Rao', 0],
    ['Anjali Das', 1],
  ]);
  expect((await read(bundle(patient(), patient(other), report()))).setAside).toMatch(/one id/);
});

test('an attachment’s address is looked for in the bundle and nowhere else', async () => {
  const fetching = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Fetched'));
  const linked = url => report({ presentedForm: [{ contentType: 'application/pdf', url }] });
  expect((await read(linked('https://lis.example/1'))).pdfProblems[0]).toMatch(/link/);
  const binary = { resourceType: 'Binary', id: '1', ...presentedForm[0] };
  expect(pdfsOf(await read(bundle(linked('Binary/1'), binary)))).toEqual([BASE64]);
  expect(fetching).not.toHaveBeenCalled();
  fetching.mockRestore();
});

test('test data is a training message', async () => {
  expect((await read(report({ meta: { security: [{ code: 'HTEST' }] } }))).training).toBe(true);
});

test.each([
  [patient(), 'It holds no order, tube or report.'],
  [request({ status: 'draft' }), 'It holds no order, tube or report.'],
  [report({ identifier: 'R-9' }), 'DiagnosticReport.identifier is not written as FHIR R4 has it.'],
])('what cannot be used is set aside: %#', async (resource, cause) => {
  expect((await read(resource)).setAside).toBe(cause);
});

test('a test’s content follows its observations', async () => {
  const corrected = report({ status: 'corrected', result: [to('Observation/1')] });
  const contentOf = async fields =>
    (await read(bundle(patient(), corrected, observation(fields)))).tests[0].content;
  expect(await contentOf({ status: 'corrected' })).toBe(await contentOf({}));
  expect(await contentOf({ valueQuantity: { value: 4.1 } })).not.toBe(await contentOf({}));
});
