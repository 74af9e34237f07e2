paths:
  /topics/{id}/effect:
    get:
      operationId: getTopicEffect
      summary: Compare a topic's source before and after its last corrective task
      tags: [TopicEffects, Topics, Records, Outputs, Indicators, Boards]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The evidence. `comparison` is absent when the topic has no source with data.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TopicEffect" }
components:
  schemas:
    TopicEffect:
      type: object
      properties:
        correctedAt:
          type: string
          format: date-time
          description: When the last corrective task was done. Until then, `after` has no points.
        comparison: { $ref: "#/components/schemas/EffectComparison" }
    EffectMetric: { type: string, enum: [ppk, mean, pass_percent] }
    EffectComparison:
      type: object
      required: [label, metric, before, after]
      properties:
        label: { type: string, description: "The name of the field, template, indicator or board." }
        unit: { type: string }
        metric: { $ref: "#/components/schemas/EffectMetric" }
        lowerSpecificationLimit: &double { type: number, format: double }
        upperSpecificationLimit: *double
        target: *double
        before: { $ref: "#/components/schemas/EffectSample" }
        after: { $ref: "#/components/schemas/EffectSample" }
        isImproved: { type: boolean, description: Absent unless both sides have a value. }
    EffectSample:
      type: object
      description: "`value` is the figure that `metric` names. Only a template's number field has `capability`."
      required: [points]
      properties:
        value: *double
        mean: *double
        passPercent: *double
        capability: { $ref: "#/components/schemas/Capability" }
        points:
          type: array
          description: Oldest first.
          items: { $ref: "#/components/schemas/EffectPoint" }
    EffectPoint:
      type: object
      description: "`isPassing` means in spec, target met or green. Without a number field, `value` is 1 or 0."
      required: [enteredAt, value, isPassing]
      properties:
        enteredAt: { type: string, format: date-time }
        value: *double
        isPassing: { type: boolean }
        recordId: { type: string, format: uuid }
        periodKey: { type: string }
