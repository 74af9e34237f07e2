package: openapi
output: openapi.gen.go
generate:
  models: true
  echo5-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  # The middleware looks operations up by the IDs of the embedded contract.
  preserve-original-operation-id-casing-in-embedded-spec: true
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  type-mapping:
    number:
      default: { type: decimal.Decimal, import: github.com/shopspring/decimal }
    string:
      formats:
        email: { type: string }
        date: { type: civil.Date, import: cloud.google.com/go/civil }
additional-imports:
  - package: github.com/shopspring/decimal
  - package: cloud.google.com/go/civil
