openapi: 3.1.0
info:
    title: ShiftWrench CMMS API
    version: 1.1.0
    description: |
        Both directions between ShiftWrench and a maintenance-management system (CMMS).
        The CMMS implements the operations tagged `CMMS` and calls the one tagged `ShiftWrench`.
        connecting-a-cmms.md has the merge rules and the limits.

        ShiftWrench treats status 403, 404, 409 or 422 with a `Refusal` body as "nothing was
        stored". After any other failure, including a timeout, a redirect and a malformed body, the
        outcome is unknown and it sends the same request again later.
servers:
    - url: '{baseUrl}'
      variables:
          baseUrl:
              default: https://cmms.example.com/shiftwrench
              description: The functions' `CMMS_BASE_URL` parameter.
security:
    - cmmsApiKey: []
tags:
    - name: CMMS
      description: Implemented by the CMMS.
    - name: ShiftWrench
      description: Implemented by ShiftWrench's Cloud Functions.

paths:
    /credential-checks:
        post:
            tags: [CMMS]
            operationId: checkCredentials
            summary: Check a username and password
            requestBody:
                required: true
                content:
                    application/json:
                        schema:
                            type: object
                            required: [username, password]
                            properties:
                                username:
                                    type: string
                                    description: Trimmed, NFKC-normalized and lowercased. Compare it without regard to case.
                                password: { type: string, format: password, maxLength: 1024 }
            responses:
                '200':
                    description: |
                        Every outcome has this status; users see any other as an outage. Answer
                        `disabled` only when the password is right.
                    content:
                        application/json:
                            schema: { $ref: '#/components/schemas/CredentialCheck' }

    /submissions:
        post:
            tags: [CMMS]
            operationId: postSubmission
            summary: Record one user's work on one task
            description: |
                Store all the entries or none. `userId` need not be the assignee that the CMMS
                knows, because claims and managers' assignments are made in the app.
            parameters:
                - name: Idempotency-Key
                  in: header
                  required: true
                  description: |
                      The submission id. Store the first answer for a key, a refusal too, in the
                      transaction that records the work. Return it for every later or concurrent
                      request with that key, before any other check. Keys do not expire.
                  schema: { $ref: '#/components/schemas/Id' }
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: '#/components/schemas/Submission' }
            responses:
                '200':
                    description: The work is recorded.
                    content:
                        application/json:
                            schema: { $ref: '#/components/schemas/Acceptance' }
                '403': { $ref: '#/components/responses/Refusal' }
                '404': { $ref: '#/components/responses/Refusal' }
                '409': { $ref: '#/components/responses/Refusal' }
                '422': { $ref: '#/components/responses/Refusal' }

    /tasks/{taskId}:
        put:
            tags: [CMMS]
            operationId: putTask
            summary: Create a task, and its work order if that is new
            description: |
                The CMMS keeps both ids and gives a new work order its number. If the task exists,
                return it unchanged, before any other check. If only the work order exists, add the
                task to it.
            parameters:
                - name: taskId
                  in: path
                  required: true
                  schema: { $ref: '#/components/schemas/Id' }
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: '#/components/schemas/NewTask' }
            responses:
                '200':
                    description: The task exists.
                    content:
                        application/json:
                            schema:
                                type: object
                                required: [task, workOrder]
                                properties:
                                    task: { $ref: '#/components/schemas/Task' }
                                    workOrder: { $ref: '#/components/schemas/WorkOrder' }
                '403': { $ref: '#/components/responses/Refusal' }
                '404': { $ref: '#/components/responses/Refusal' }
                '409': { $ref: '#/components/responses/Refusal' }
                '422': { $ref: '#/components/responses/Refusal' }

    /attachments/{siteId}/{fileName}:
        parameters:
            - name: siteId
              in: path
              required: true
              schema: { $ref: '#/components/schemas/Id' }
            - name: fileName
              in: path
              required: true
              description: The entry id, then `.jpg` for a photo or `.png` for a signature.
              schema: { type: string }
        put:
            tags: [CMMS]
            operationId: putAttachment
            summary: Store or replace a file
            description: |
                A file arrives before the submission that refers to it. The photo of a problem
                report can arrive before or after the task that lists its key.
            requestBody:
                required: true
                description: At most 10,000,000 bytes.
                content: { image/jpeg: {}, image/png: {} }
            responses:
                2XX: { description: The file is stored. }
                '403': { $ref: '#/components/responses/Refusal' }
                '422': { $ref: '#/components/responses/Refusal' }
        get:
            tags: [CMMS]
            operationId: getAttachment
            summary: Return a file
            responses:
                '200':
                    description: The stored bytes.
                    content: { image/jpeg: {}, image/png: {} }
                '404': { description: There is no such file. }
        delete:
            tags: [CMMS]
            operationId: deleteAttachment
            summary: Delete a file that its author removed
            responses:
                2XX: { description: The file is deleted. }
                '404': { description: There is no such file. This counts as success. }

    /importRecords:
        servers:
            - url: https://us-central1-{projectId}.cloudfunctions.net
              variables:
                  projectId: { default: your-project, description: The Firebase project id. }
        post:
            tags: [ShiftWrench]
            operationId: importRecords
            summary: Send new and changed records of one site
            description: At most 500 records and 5,000,000 bytes a call. A call is safe to repeat.
            security:
                - importApiKey: []
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: '#/components/schemas/Import' }
            responses:
                '200':
                    description: Every record is merged.
                    content:
                        application/json:
                            schema:
                                type: object
                                required: [writtenCount, skippedCount]
                                properties:
                                    writtenCount: { type: integer }
                                    skippedCount:
                                        type: integer
                                        description: Records that were unchanged or outdated.
                '400': { $ref: '#/components/responses/ImportError' }
                '401': { $ref: '#/components/responses/ImportError' }
                '413': { $ref: '#/components/responses/ImportError' }
                5XX: { description: The outcome is unknown. Repeat the call. }

components:
    securitySchemes:
        cmmsApiKey: { type: http, scheme: bearer, description: The `CMMS_API_KEY` secret. }
        importApiKey:
            type: apiKey
            in: header
            name: X-Api-Key
            description: The `IMPORT_API_KEY` secret.

    responses:
        Refusal:
            description: Nothing was stored. The user keeps the work and reads `message`.
            content:
                application/json:
                    schema:
                        type: object
                        required: [code, message]
                        properties:
                            code: { type: string, examples: [WORK_ORDER_CLOSED] }
                            message: { type: string, examples: [The work order is closed.] }
        ImportError:
            description: Nothing was written.
            content:
                application/json:
                    schema:
                        type: object
                        required: [code, issues]
                        properties:
                            code: { enum: [INVALID_INPUT, INVALID_CREDENTIALS, LIMIT_EXCEEDED] }
                            issues:
                                type: array
                                maxItems: 50
                                items:
                                    type: object
                                    required: [path, message]
                                    properties:
                                        path: { type: string, examples: [parts.1.qtyOnHand] }
                                        message: { type: string }

    schemas:
        Id: { type: string, maxLength: 128, pattern: '^[A-Za-z0-9][\w.@-]*$' }
        NullableId:
            oneOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
        Name: { type: string, minLength: 1, maxLength: 200 }
        Priority: { enum: [urgent, high, normal, low] }
        StepType: { enum: [check, pass_fail, number, text] }
        Reading: { type: number, minimum: -1000000000000, maximum: 1000000000000 }
        RemoteKey:
            type: string
            description: The `{siteId}/{fileName}` of an attachment.

        Record:
            description: An optional field that is absent or null takes its default. Unknown fields are ignored.
            type: object
            required: [id, version]
            properties:
                id: { $ref: '#/components/schemas/Id' }
                version:
                    type: integer
                    minimum: 0
                    description: Increases with each change. A modification time in epoch milliseconds works.
                isDeleted: { type: [boolean, 'null'], default: false }

        User:
            allOf: [{ $ref: '#/components/schemas/Record' }]
            required: [username, displayName, role]
            properties:
                username: { $ref: '#/components/schemas/Name' }
                displayName: { $ref: '#/components/schemas/Name' }
                role: { enum: [technician, manager] }
                siteName: { type: [string, 'null'], maxLength: 200, default: '' }
                isActive: { type: [boolean, 'null'], default: true }

        Asset:
            allOf: [{ $ref: '#/components/schemas/Record' }]
            required: [code, name]
            properties:
                code: { $ref: '#/components/schemas/Name', description: The text in its barcode. }
                name: { $ref: '#/components/schemas/Name' }
                location: { type: [string, 'null'], maxLength: 200, default: '' }

        Part:
            allOf: [{ $ref: '#/components/schemas/Record' }]
            required: [partNumber, qtyOnHand]
            properties:
                partNumber: { $ref: '#/components/schemas/Name' }
                barcode: { type: [string, 'null'], maxLength: 200, default: '' }
                description: { type: [string, 'null'], maxLength: 500, default: '' }
                unit: { type: [string, 'null'], maxLength: 40, default: '' }
                qtyOnHand: { type: number }
                binLocation: { type: [string, 'null'], maxLength: 200, default: '' }

        WorkOrder:
            allOf: [{ $ref: '#/components/schemas/Record' }]
            required: [number, assetId, status]
            properties:
                number: { $ref: '#/components/schemas/Name' }
                title: { type: [string, 'null'], maxLength: 200, default: '' }
                assetId: { $ref: '#/components/schemas/Id' }
                status: { enum: [open, closed] }

        Task:
            allOf: [{ $ref: '#/components/schemas/Record' }]
            required: [workOrderId, assetId, description, priority, dueDate]
            properties:
                workOrderId: { $ref: '#/components/schemas/Id' }
                assetId: { $ref: '#/components/schemas/Id' }
                description:
                    type: string
                    minLength: 1
                    maxLength: 4000
                    description: Its first line is the task's title.
                priority: { $ref: '#/components/schemas/Priority' }
                dueDate: { type: string, format: date }
                assigneeId:
                    $ref: '#/components/schemas/NullableId'
                    description: A task without an assignee is in the site's queue.
                createdBy:
                    type: [string, 'null']
                    maxLength: 200
                    default: ''
                    description: A user id. Only the task's first import sets it.
                estimatedMinutes: { type: [integer, 'null'], minimum: 0 }
                checklist:
                    type: [array, 'null']
                    maxItems: 100
                    default: []
                    items: { $ref: '#/components/schemas/ChecklistStep' }

        ChecklistStep:
            type: object
            required: [id, type, label]
            properties:
                id: { $ref: '#/components/schemas/Id', description: Unique within the checklist. }
                type: { $ref: '#/components/schemas/StepType' }
                label: { $ref: '#/components/schemas/Name' }
                isRequired: { type: [boolean, 'null'], default: false }
                unit: { type: [string, 'null'], maxLength: 40, default: '' }
                minValue: { type: [number, 'null'], description: The lowest expected value. }
                maxValue: { type: [number, 'null'], description: The highest expected value. }

        AssetHistoryItem:
            description: An item made from a submission must have the submission id as its id.
            allOf: [{ $ref: '#/components/schemas/Record' }]
            required: [assetId, date, summary]
            properties:
                assetId: { $ref: '#/components/schemas/Id' }
                taskId: { $ref: '#/components/schemas/NullableId' }
                date: { type: string, format: date }
                summary: { type: string, minLength: 1, maxLength: 500 }
                laborMinutes: { type: [integer, 'null'], minimum: 0, default: 0 }
                parts:
                    type: [array, 'null']
                    maxItems: 400
                    default: []
                    description: Part numbers.
                    items: { $ref: '#/components/schemas/Name' }
                technicianName: { type: [string, 'null'], maxLength: 200, default: '' }

        MeterReading:
            description: A reading made from a `meterReading` entry must have the entry id as its id.
            allOf: [{ $ref: '#/components/schemas/Record' }]
            required: [assetId, name, value, readAt]
            properties:
                assetId: { $ref: '#/components/schemas/Id' }
                name:
                    $ref: '#/components/schemas/Name'
                    description: An asset's readings with the same name, ignoring case, and the same unit form one meter.
                value: { $ref: '#/components/schemas/Reading' }
                unit: { type: [string, 'null'], maxLength: 40, default: '' }
                readAt: { type: string, format: date-time }
                isCounter:
                    type: [boolean, 'null']
                    default: false
                    description: True for a value that only rises, such as run hours.

        Import:
            type: object
            required: [siteId]
            additionalProperties: false
            properties:
                siteId: { $ref: '#/components/schemas/Id' }
                users: { type: array, items: { $ref: '#/components/schemas/User' } }
                assets: { type: array, items: { $ref: '#/components/schemas/Asset' } }
                parts: { type: array, items: { $ref: '#/components/schemas/Part' } }
                workOrders: { type: array, items: { $ref: '#/components/schemas/WorkOrder' } }
                tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
                assetHistory:
                    type: array
                    items: { $ref: '#/components/schemas/AssetHistoryItem' }
                meterReadings: { type: array, items: { $ref: '#/components/schemas/MeterReading' } }

        CredentialCheck:
            oneOf:
                - type: object
                  required: [outcome, user]
                  properties:
                      outcome: { const: valid }
                      user:
                          allOf: [{ $ref: '#/components/schemas/User' }]
                          required: [siteId]
                          properties:
                              siteId: { $ref: '#/components/schemas/Id' }
                - type: object
                  required: [outcome]
                  properties:
                      outcome: { enum: [invalid, disabled] }

        NewTask:
            type: object
            required:
                - siteId
                - workOrderId
                - isNewWorkOrder
                - workOrderTitle
                - assetId
                - description
                - priority
                - dueDate
                - assigneeId
                - createdBy
                - attachmentKeys
            properties:
                siteId: { $ref: '#/components/schemas/Id' }
                workOrderId: { $ref: '#/components/schemas/Id' }
                isNewWorkOrder: { type: boolean }
                workOrderTitle:
                    $ref: '#/components/schemas/Name'
                    description: Applies only to a new work order.
                assetId: { $ref: '#/components/schemas/Id' }
                description: { type: string, minLength: 1, maxLength: 4000 }
                priority: { $ref: '#/components/schemas/Priority' }
                dueDate: { type: string, format: date }
                assigneeId: { $ref: '#/components/schemas/NullableId' }
                createdBy: { $ref: '#/components/schemas/Id' }
                attachmentKeys:
                    type: array
                    description: |
                        The photos of the problem report that became this task. Keep a key whose
                        file is not stored yet: the file follows when its author's device sends it,
                        or never if that device is lost.
                    items: { $ref: '#/components/schemas/RemoteKey' }

        Submission:
            type: object
            required: [siteId, taskId, userId, kind, date, entries]
            properties:
                siteId: { $ref: '#/components/schemas/Id' }
                taskId: { $ref: '#/components/schemas/Id' }
                userId: { $ref: '#/components/schemas/Id', description: The author of every entry. }
                kind:
                    enum: [completion, handover, entries_only]
                    description: Only `completion` finishes the task.
                date: { type: string, format: date, description: The date on the user's device. }
                holdReason:
                    description: Only in a `handover`.
                    enum:
                        - waiting_for_parts
                        - machine_in_use
                        - called_away
                        - need_help
                        - end_of_shift
                        - null
                holdNote:
                    type: string
                    maxLength: 500
                    description: Only in a `handover`. A note that this user wrote is also a `comment` entry.
                entries:
                    type: array
                    maxItems: 400
                    description: Oldest first. It can be empty.
                    items:
                        oneOf:
                            - $ref: '#/components/schemas/TimeEntry'
                            - $ref: '#/components/schemas/PartUsageEntry'
                            - $ref: '#/components/schemas/PhotoEntry'
                            - $ref: '#/components/schemas/CommentEntry'
                            - $ref: '#/components/schemas/SignatureEntry'
                            - $ref: '#/components/schemas/ChecklistAnswerEntry'
                            - $ref: '#/components/schemas/MeterReadingEntry'

        Acceptance:
            type: object
            required: [receiptNumber, acceptedAt]
            properties:
                receiptNumber: { $ref: '#/components/schemas/Name' }
                acceptedAt: { type: string, format: date-time }
                stockLevels:
                    type: array
                    description: Each part used, once, with its stock and record version afterwards.
                    items:
                        type: object
                        required: [partId, qtyOnHand, version]
                        properties:
                            partId: { $ref: '#/components/schemas/Id' }
                            qtyOnHand: { type: number }
                            version: { type: integer, minimum: 0 }

        Entry:
            type: object
            required: [id, type, createdAt]
            properties:
                id: { $ref: '#/components/schemas/Id' }
                type: { type: string }
                createdAt: { type: string, format: date-time, description: By the device's clock. }

        TimeEntry:
            allOf: [{ $ref: '#/components/schemas/Entry' }]
            required: [start, end, minutes, source, workDate]
            properties:
                type: { const: timeEntry }
                start: { type: [string, 'null'], format: date-time }
                end: { type: [string, 'null'], format: date-time }
                minutes:
                    type: integer
                    minimum: 1
                    maximum: 1440
                    description: The labor to record. Pauses and edits make it differ from `end` minus `start`.
                source: { enum: [timer, manual] }
                workDate: { type: string, format: date }

        PartUsageEntry:
            allOf: [{ $ref: '#/components/schemas/Entry' }]
            required: [partId, partNumber, unit, quantity, scanned]
            properties:
                type: { const: partUsage }
                partId: { $ref: '#/components/schemas/Id' }
                partNumber: { type: string, maxLength: 200 }
                unit: { type: string, maxLength: 40 }
                quantity:
                    type: number
                    exclusiveMinimum: 0
                    maximum: 9999
                    description: It can exceed the stock on hand.
                scanned: { type: boolean }

        PhotoEntry:
            allOf: [{ $ref: '#/components/schemas/Entry' }]
            required: [remoteKey, caption, takenAt]
            properties:
                type: { const: photo }
                remoteKey: { $ref: '#/components/schemas/RemoteKey' }
                caption: { type: string, maxLength: 500 }
                takenAt: { type: string, format: date-time }

        CommentEntry:
            allOf: [{ $ref: '#/components/schemas/Entry' }]
            required: [text]
            properties:
                type: { const: comment }
                text: { type: string, minLength: 1, maxLength: 2000 }

        SignatureEntry:
            allOf: [{ $ref: '#/components/schemas/Entry' }]
            required: [signerName, remoteKey, signedAt]
            properties:
                type: { const: signature }
                signerName: { $ref: '#/components/schemas/Name' }
                remoteKey: { $ref: '#/components/schemas/RemoteKey' }
                signedAt: { type: string, format: date-time }

        ChecklistAnswerEntry:
            description: |
                It holds the step as the user saw it. Accept it even if the step has changed since.
                A step can have several answers, in one submission or in several. The one with the
                latest `answeredAt` counts, and the greater `id` breaks a tie.
            allOf: [{ $ref: '#/components/schemas/Entry' }]
            required: [stepId, stepLabel, stepType, unit, value, answeredAt]
            properties:
                type: { const: checklistAnswer }
                stepId: { $ref: '#/components/schemas/Id' }
                stepLabel: { type: string, maxLength: 200 }
                stepType: { $ref: '#/components/schemas/StepType' }
                unit: { type: string, maxLength: 40 }
                value:
                    type: [boolean, number, string]
                    maxLength: 500
                    description: |
                        `true` for a `check` step; `pass`, `fail` or `not_applicable` for a
                        `pass_fail` step; a number for a `number` step; a string for a `text` step.
                        `false` (check) and `''` (number, text) mean that the user cleared the
                        answer. The step is then unanswered: do not store a failure or a zero.
                answeredAt: { type: string, format: date-time }

        MeterReadingEntry:
            allOf: [{ $ref: '#/components/schemas/Entry' }]
            required: [assetId, name, value, unit, readAt]
            properties:
                type: { const: meterReading }
                assetId: { $ref: '#/components/schemas/Id' }
                name: { $ref: '#/components/schemas/Name' }
                value: { $ref: '#/components/schemas/Reading' }
                unit: { type: string, maxLength: 40 }
                readAt: { type: string, format: date-time }
