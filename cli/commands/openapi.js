async function printDocument() {
  const { openApiDocument } = await import('../../server/openapi/document.js');
  console.log(JSON.stringify(await openApiDocument(), null, 2));
}

export default (program) =>
  program.command('openapi').description("print the API's OpenAPI document").action(printDocument);
