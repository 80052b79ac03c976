openapi: 3.0.3
info:
  title: Lintel API
  version: '1'
paths:
  /api/v1/alerts:
    get:
      operationId: listAlerts
      description: Lists open alerts unless `resolved` is given, most severe first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resolved
        schema:
          type: boolean
      - in: query
        name: type
        schema:
          type: string
          enum:
          - abnormal_usage
          - bank_lines_unmatched
          - device_offline
          - lease_expiring
          - low_fund_balance
          - low_tank
          - payment_reported
          - quote_pending
          - rent_overdue
          - rent_upcoming
          - service_charge_overdue
          - service_charge_upcoming
          - sla_missed
          - stage_overdue
          - work_order_stalled
          - work_order_submitted
      tags:
      - alerts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/me:
    get:
      operationId: getCurrentUser
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/auth/register:
    post:
      operationId: registerUser
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/health:
    get:
      operationId: getHealth
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/media:
    post:
      operationId: uploadMedia
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadMediaRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/media/{id}:
    get:
      operationId: downloadMedia
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/members:
    get:
      operationId: listMembers
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: role
        schema:
          type: array
          items:
            type: string
            enum:
            - coowner
            - manager
            - owner
            - staff
            - tenant
            - unit_owner
            - vendor
        explode: true
        style: form
      - in: query
        name: search
        schema:
          type: string
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: addMember
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddMemberRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/members/{id}:
    get:
      operationId: getMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/memberships:
    get:
      operationId: listMemberships
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - memberships
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMembershipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/portfolios:
    post:
      operationId: createPortfolio
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - portfolios
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePortfolioRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedPortfolio'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties:
    get:
      operationId: listProperties
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPropertyList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PropertyInputRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}:
    get:
      operationId: getProperty
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPropertyInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/archive:
    post:
      operationId: archiveProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/properties/{id}/restore:
    post:
      operationId: restoreProperty
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - properties
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units:
    get:
      operationId: listUnits
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: page_size
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: property
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnitList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createUnit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUnitRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units/{id}:
    get:
      operationId: getUnit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateUnit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUnitInputRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteUnit
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units/bulk:
    post:
      operationId: createUnits
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUnitsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitLabels'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /api/v1/units/bulk/preview:
    post:
      operationId: previewUnits
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUnitsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitLabels'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AddMemberRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
      required:
      - display_name
      - role
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          $ref: '#/components/schemas/AlertType'
        severity:
          $ref: '#/components/schemas/AlertSeverity'
        title:
          type: string
          readOnly: true
        detail:
          type: string
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        currency:
          type: string
          maxLength: 3
        due_date:
          type: string
          format: date
          nullable: true
        record_type:
          $ref: '#/components/schemas/RecordType'
        record_id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
          readOnly: true
        resolved:
          type: boolean
          readOnly: true
      required:
      - amount
      - created_at
      - currency
      - detail
      - due_date
      - id
      - record_id
      - record_type
      - resolved
      - severity
      - title
      - type
    AlertSeverity:
      enum:
      - critical
      - warn
      - info
      type: string
    AlertType:
      enum:
      - rent_upcoming
      - rent_overdue
      - service_charge_upcoming
      - service_charge_overdue
      - stage_overdue
      - payment_reported
      - bank_lines_unmatched
      - lease_expiring
      - low_fund_balance
      - work_order_submitted
      - quote_pending
      - work_order_stalled
      - sla_missed
      - device_offline
      - abnormal_usage
      - low_tank
      type: string
    CreatePortfolioRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        type:
          $ref: '#/components/schemas/PortfolioType'
        base_currency:
          type: string
          minLength: 1
        time_zone:
          type: string
          minLength: 1
      required:
      - base_currency
      - name
      - type
    CreateUnitRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        floor:
          type: integer
          maximum: 300
          minimum: -20
          nullable: true
        area_sqm:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        ownership_share:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
          nullable: true
        tenant_member:
          type: string
          format: uuid
          nullable: true
        owner_member:
          type: string
          format: uuid
          nullable: true
        property:
          type: string
          format: uuid
      required:
      - label
      - property
    CreateUnitsRequest:
      type: object
      properties:
        property:
          type: string
          format: uuid
        first_floor:
          type: integer
          maximum: 300
          minimum: -20
        last_floor:
          type: integer
          maximum: 300
          minimum: -20
        units_per_floor:
          type: integer
          minimum: 1
        label_style:
          $ref: '#/components/schemas/UnitLabelStyle'
        prefix:
          type: string
          maxLength: 20
      required:
      - first_floor
      - last_floor
      - property
      - units_per_floor
    CreatedPortfolio:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/PortfolioType'
        base_currency:
          type: string
        membership:
          $ref: '#/components/schemas/Membership'
      required:
      - base_currency
      - id
      - membership
      - name
      - type
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
          description: The request field at fault.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Language:
      enum:
      - en
      type: string
    Media:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        file_name:
          type: string
        content_type:
          type: string
        byte_count:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
      required:
      - byte_count
      - content_type
      - file_name
      - id
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          maxLength: 120
        role:
          $ref: '#/components/schemas/Role'
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
        has_login:
          type: boolean
          readOnly: true
      required:
      - display_name
      - email
      - has_login
      - id
      - phone
      - role
    Membership:
      type: object
      description: One of the signed-in user's own memberships.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          $ref: '#/components/schemas/Role'
        display_name:
          type: string
          maxLength: 120
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        is_property_limited:
          type: boolean
        portfolio:
          type: string
          format: uuid
        portfolio_name:
          type: string
        portfolio_type:
          $ref: '#/components/schemas/PortfolioType'
        base_currency:
          type: string
        time_zone:
          type: string
      required:
      - base_currency
      - display_name
      - id
      - is_property_limited
      - permissions
      - portfolio
      - portfolio_name
      - portfolio_type
      - role
      - time_zone
    PaginatedAlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedMembershipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedPropertyList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Property'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PaginatedUnitList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PatchedPropertyInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          $ref: '#/components/schemas/PropertyKind'
        currency:
          type: string
          minLength: 1
        address_text:
          type: string
          maxLength: 300
        time_zone:
          type: string
          minLength: 1
        payment_instructions:
          type: string
          maxLength: 2000
    PatchedUnitInputRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
        floor:
          type: integer
          maximum: 300
          minimum: -20
          nullable: true
        area_sqm:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        ownership_share:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
          nullable: true
        tenant_member:
          type: string
          format: uuid
          nullable: true
        owner_member:
          type: string
          format: uuid
          nullable: true
    Permission:
      enum:
      - view_properties
      - manage_properties
      - view_billing
      - manage_billing
      - record_payments
      - view_finances
      - manage_finances
      - view_maintenance
      - manage_maintenance
      - approve_quotes
      - view_leases
      - manage_leases
      - send_messages
      - view_devices
      - control_devices
      - manage_devices
      - use_assistant
      - manage_members
      - view_activity
      - manage_portfolio
      - view_own_account
      - request_maintenance
      - perform_jobs
      type: string
    PortfolioType:
      enum:
      - rental
      - association
      - developer
      type: string
    Property:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        kind:
          $ref: '#/components/schemas/PropertyKind'
        currency:
          type: string
          maxLength: 3
        address_text:
          type: string
          maxLength: 300
        time_zone:
          type: string
        payment_instructions:
          type: string
        archived_at:
          type: string
          format: date-time
          nullable: true
      required:
      - address_text
      - archived_at
      - currency
      - id
      - kind
      - name
      - payment_instructions
      - time_zone
    PropertyInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          $ref: '#/components/schemas/PropertyKind'
        currency:
          type: string
          minLength: 1
        address_text:
          type: string
          maxLength: 300
        time_zone:
          type: string
          minLength: 1
        payment_instructions:
          type: string
          maxLength: 2000
      required:
      - kind
      - name
    PropertyKind:
      enum:
      - residential
      - commercial
      - mixed
      type: string
    RecordType:
      enum:
      - portfolio
      - member
      - property
      - unit
      - billing_account
      - charge_schedule
      - invoice
      - payment
      - payment_report
      - expense
      - exchange_rate
      - lease
      - document
      - work_order
      - payment_plan
      - fund
      - budget
      - cost_allocation
      - announcement
      - bank_import
      - device
      type: string
    RegisterRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
        display_name:
          type: string
          minLength: 1
          maxLength: 120
        device_name:
          type: string
          maxLength: 120
      required:
      - display_name
      - email
      - password
    Role:
      enum:
      - owner
      - manager
      - staff
      - coowner
      - vendor
      - tenant
      - unit_owner
      type: string
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
        device_name:
          type: string
          maxLength: 120
      required:
      - email
      - password
    SignInResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - id
      - token
      - user
    Unit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 40
        property:
          type: string
          format: uuid
        property_name:
          type: string
        currency:
          type: string
        time_zone:
          type: string
        floor:
          type: integer
          maximum: 32767
          minimum: -32768
          nullable: true
        area_sqm:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        ownership_share:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,6})?$
          nullable: true
        tenant_member:
          type: string
          format: uuid
          nullable: true
        tenant_name:
          type: string
          nullable: true
        owner_member:
          type: string
          format: uuid
          nullable: true
        owner_name:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/UnitStatus'
      required:
      - area_sqm
      - currency
      - floor
      - id
      - label
      - owner_member
      - owner_name
      - ownership_share
      - property
      - property_name
      - status
      - tenant_member
      - tenant_name
      - time_zone
    UnitLabelStyle:
      enum:
      - floor_letter
      - floor_number
      - sequential
      type: string
    UnitLabels:
      type: object
      properties:
        labels:
          type: array
          items:
            type: string
      required:
      - labels
    UnitStatus:
      enum:
      - vacant
      - occupied
      - sold
      - reserved
      type: string
    UploadMediaRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          maxLength: 254
        display_name:
          type: string
          maxLength: 120
        language:
          $ref: '#/components/schemas/Language'
      required:
      - display_name
      - email
      - id
      - language
  securitySchemes:
    sessionToken:
      type: apiKey
      in: header
      name: Authorization
      description: '`Token <token>`. Calls on a portfolio also need the `X-Membership-Id`
        header.'
