export interface paths {
    "/api/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Health */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/audit-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Audit Entries
         * @description List entries, newest first.
         *
         *     `scope` defaults to `organisation` for an admin and to `own` for other roles. The
         *     history of an assessment, claim or form needs its id in `entityId`.
         */
        get: operations["listAuditEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/audit-entries/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Audit Entries
         * @description Export the organisation's entries, oldest first.
         */
        get: operations["exportAuditEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notifications
         * @description List the caller's notifications, newest first.
         */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Unread Notifications */
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/mark-read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark All Notifications Read */
        post: operations["markAllNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/{notification_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Notification */
        get: operations["getNotification"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/notifications/{notification_id}/mark-read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Notification Read */
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/postcodes/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Look Up Postcode
         * @description Find a postcode, or the one nearest to a point.
         *
         *     Errors: `unknown_postcode`, `no_postcode_nearby`.
         */
        post: operations["lookUpPostcode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/settlements/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Search Settlements
         * @description List the most populous settlements inside the bounds, to label a map.
         */
        post: operations["searchSettlements"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/organisations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Organisations */
        get: operations["listOrganisations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/organisations/{org_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Organisation */
        get: operations["getOrganisation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Organisation */
        patch: operations["updateOrganisation"];
        trace?: never;
    };
    "/api/organisations/{org_id}/rates/{effective_from}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Future Rates */
        delete: operations["deleteFutureRates"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Current User */
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me/application": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Application */
        get: operations["getApplication"];
        /**
         * Replace Application
         * @description Correct a pending application, or apply again after a rejection.
         */
        put: operations["replaceApplication"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Update Profile
         * @description A new name, GMC number or later expiry is held in `pendingChange`.
         */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/api/users/{user_id}/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify User
         * @description Verify a pending user, or confirm a verified user's pending change.
         */
        post: operations["verifyUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/users/{user_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reject User
         * @description Reject a pending user, or discard a verified user's pending change.
         */
        post: operations["rejectUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Register User
         * @description Create a pending doctor or AMHP, and sign them in.
         */
        post: operations["registerUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In User
         * @description After a 403 `code_required`, repeat the request with `code`.
         */
        post: operations["signInUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Refresh Tokens
         * @description Rotate the refresh token. A token from the cookie returns to the cookie.
         */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out User */
        post: operations["signOutUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Devices */
        get: operations["listDevices"];
        put?: never;
        post?: never;
        /**
         * Revoke Other Devices
         * @description Sign out every device except the caller's.
         */
        delete: operations["revokeOtherDevices"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me/devices/{device_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Device */
        delete: operations["revokeDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Confirm Identity
         * @description Exchange the password for a single-use token that signs one form.
         */
        post: operations["confirmIdentity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/change-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Password */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/forgot-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Reset Link
         * @description Email a reset link if the address has an account.
         */
        post: operations["requestResetLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset Password */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/change-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Email Change */
        post: operations["requestEmailChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/resend-confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Confirmation Link */
        post: operations["resendConfirmationLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/confirm-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Email */
        post: operations["confirmEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/second-factor": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Second Factor Status */
        get: operations["getSecondFactorStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/second-factor/setup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Second Factor Setup */
        post: operations["startSecondFactorSetup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/second-factor/enable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Enable Second Factor
         * @description Finish the setup with a first code, and sign out the other devices.
         */
        post: operations["enableSecondFactor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/second-factor/recovery-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Regenerate Recovery Codes */
        post: operations["regenerateRecoveryCodes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/second-factor/disable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Disable Second Factor */
        post: operations["disableSecondFactor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/users/{user_id}/reset-second-factor": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reset Second Factor
         * @description Remove another user's second factor, and sign out all their devices.
         */
        post: operations["resetSecondFactor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Invitations */
        get: operations["listInvitations"];
        put?: never;
        /** Create Invitation */
        post: operations["createInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/invitations/{invitation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Invitation */
        delete: operations["revokeInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/preview-invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Invitation */
        post: operations["previewInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/accept-invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Invitation
         * @description Create the invited admin, and sign them in.
         */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/slots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Slots
         * @description List the caller's slots that overlap the range, earliest first.
         */
        get: operations["listSlots"];
        put?: never;
        /**
         * Create Slots
         * @description Create a slot or a weekly series. An overlap is a 409 `slot_overlap`.
         */
        post: operations["createSlots"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/slots/clear": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Clear Slots
         * @description Record leave, which removes the availability on its days. Bookings stay.
         */
        post: operations["clearSlots"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/slots/{slot_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete Slot
         * @description Delete the slots in `scope`. Bookings stay.
         */
        delete: operations["deleteSlot"];
        options?: never;
        head?: never;
        /**
         * Update Slot
         * @description Edit the slots in `scope`. A 409 is `slot_overlap` or `stale_version`.
         */
        patch: operations["updateSlot"];
        trace?: never;
    };
    "/api/slots/{slot_id}/extend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Extend Series
         * @description Add 12 weeks to a series. A 409 is `slot_not_recurring` or `series_blocked`.
         */
        post: operations["extendSeries"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/leave-periods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Leave Periods
         * @description List the caller's leave, earliest first.
         */
        get: operations["listLeavePeriods"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/leave-periods/{leave_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Cancel Leave
         * @description Delete the leave and restore the slots that it removed.
         */
        delete: operations["cancelLeave"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/me/location": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Update Live Location
         * @description Store the caller's live point.
         *
         *     A 409 is `live_location_disabled` or `not_available_now`. A second update within
         *     five minutes is a 429.
         */
        put: operations["updateLiveLocation"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Assessments
         * @description List those in which the caller participates, or an admin's organisation's.
         *
         *     Open assessments come first, by urgency. `search` matches the reference and the
         *     AMHP's name.
         */
        get: operations["listAssessments"];
        put?: never;
        /**
         * Create Assessment
         * @description 422: unknown_postcode, amhp_service_required, holding_power_incomplete,
         *     holding_start_too_late.
         */
        post: operations["createAssessment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Assessment */
        get: operations["getAssessment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Update Assessment
         * @description A new scheduledAt, durationMinutes or postcode reschedules the bookings.
         *
         *     409: assessment_closed, stale_version, too_many_accepted_doctors,
         *     doctor_not_approved, booking_overlap.
         */
        patch: operations["updateAssessment"];
        trace?: never;
    };
    "/api/assessments/{assessment_id}/extend-holding-power": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Extend Holding Power
         * @description 409: assessment_closed, holding_power_not_extendable.
         */
        post: operations["extendHoldingPower"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Complete Assessment
         * @description 409: assessment_closed.
         *
         *     422: assessed_in_future, doctor_not_booked, suggested_payer_invalid.
         */
        post: operations["completeAssessment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/completion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Update Assessment Completion
         * @description Correct the outcome, attendance or suggested payer.
         *
         *     409: completion_missing, attendance_claimed, stale_version.
         */
        patch: operations["updateAssessmentCompletion"];
        trace?: never;
    };
    "/api/assessments/{assessment_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel Assessment
         * @description With travelledDoctorIds, completes with the outcome notPossible instead.
         *
         *     409: assessment_closed.
         */
        post: operations["cancelAssessment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/team-assessments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Team Assessments
         * @description List the colleagues' assessments that the caller can take over.
         */
        get: operations["listTeamAssessments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/take-over": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Take Over Assessment */
        post: operations["takeOverAssessment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Bookings
         * @description Ask up to five doctors at once.
         *
         *     409: assessment_closed, assessment_filled, doctor_not_verified, doctor_not_approved.
         */
        post: operations["requestBookings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/phone-bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record Phone Booking
         * @description Record that a doctor agreed by phone.
         *
         *     409: those of a request, and booking_overlap.
         */
        post: operations["recordPhoneBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Bookings
         * @description List a doctor's own bookings, or those of an AMHP's assessments.
         */
        get: operations["listBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bookings/{booking_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Booking */
        get: operations["getBooking"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bookings/{booking_id}/mark-seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Booking Seen */
        post: operations["markBookingSeen"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bookings/{booking_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept Booking
         * @description 409: booking_{status}, assessment_filled, doctor_not_approved, booking_overlap,
         *     stale_version.
         */
        post: operations["acceptBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bookings/{booking_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Decline Booking
         * @description 409: booking_{status}, assessment_filled.
         */
        post: operations["declineBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bookings/{booking_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Confirm Booking
         * @description Confirm a phone agreement or a reschedule.
         *
         *     409: confirmation_not_needed, stale_version.
         */
        post: operations["confirmBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/bookings/{booking_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel Booking
         * @description Cancel as the AMHP, or withdraw as the doctor.
         *
         *     409: booking_{status}, assessment_closed.
         */
        post: operations["cancelBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/doctors/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Search Doctors
         * @description List the eligible doctors within the radius, nearest first.
         *
         *     Errors: `unknown_postcode`, `no_postcode_nearby`.
         */
        post: operations["searchDoctors"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/doctors/search/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Suggest Search Alternatives
         * @description Suggest a wider radius, a later time and doctors to call.
         */
        post: operations["suggestSearchAlternatives"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/doctors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Doctors By Name
         * @description List the verified doctors whose name contains every word of `name`.
         */
        get: operations["listDoctorsByName"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/doctors/{doctor_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Doctor */
        get: operations["getDoctor"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Conversations
         * @description List the caller's direct conversations and threads, most recent first.
         */
        get: operations["listConversations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/conversations/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Unread Messages */
        get: operations["countUnreadMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/users/{user_id}/conversation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Direct Conversation */
        get: operations["getDirectConversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/users/{user_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Direct Messages
         * @description List the messages, newest first.
         */
        get: operations["listDirectMessages"];
        put?: never;
        /**
         * Send Direct Message
         * @description Send a message. It is a 409 `conversation_closed` unless `canSend` is true.
         */
        post: operations["sendDirectMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/users/{user_id}/messages/mark-read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Direct Messages Read */
        post: operations["markDirectMessagesRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/conversation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Assessment Conversation */
        get: operations["getAssessmentConversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Assessment Messages
         * @description List the messages, newest first.
         */
        get: operations["listAssessmentMessages"];
        put?: never;
        /**
         * Send Assessment Message
         * @description Send a message. It is a 409 `conversation_closed` unless `canSend` is true.
         */
        post: operations["sendAssessmentMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/assessments/{assessment_id}/messages/mark-read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Assessment Messages Read */
        post: operations["markAssessmentMessagesRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Claims */
        get: operations["listClaims"];
        put?: never;
        /** Create Claim */
        post: operations["createClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/claimable-assessments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Claimable Assessments */
        get: operations["listClaimableAssessments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/doctor-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Doctor Claim Totals */
        get: operations["getDoctorClaimTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/inbox-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Inbox Totals */
        get: operations["getInboxTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Claims */
        get: operations["exportClaims"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/bulk-approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Claims */
        post: operations["approveClaims"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/bulk-mark-paid": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Claims Paid */
        post: operations["markClaimsPaid"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/{claim_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Claim */
        get: operations["getClaim"];
        put?: never;
        post?: never;
        /** Delete Claim */
        delete: operations["deleteClaim"];
        options?: never;
        head?: never;
        /** Update Claim */
        patch: operations["updateClaim"];
        trace?: never;
    };
    "/api/claims/{claim_id}/submit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit Claim */
        post: operations["submitClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/{claim_id}/start-review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Claim Review */
        post: operations["startClaimReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/{claim_id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve Claim */
        post: operations["approveClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/{claim_id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject Claim */
        post: operations["rejectClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/{claim_id}/mark-paid": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Claim Paid */
        post: operations["markClaimPaid"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/{claim_id}/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Claim Attachment */
        post: operations["addClaimAttachment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/claims/{claim_id}/attachments/{attachment_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Claim Attachment */
        get: operations["getClaimAttachment"];
        put?: never;
        post?: never;
        /** Delete Claim Attachment */
        delete: operations["deleteClaimAttachment"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/form-templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Form Templates */
        get: operations["listFormTemplates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Forms */
        get: operations["listForms"];
        put?: never;
        /** Create Form */
        post: operations["createForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Form */
        get: operations["getForm"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Form */
        patch: operations["updateForm"];
        trace?: never;
    };
    "/api/forms/{form_id}/share": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Share Form */
        post: operations["shareForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Void Form */
        post: operations["voidForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}/corrected-copy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Corrected Copy */
        post: operations["createCorrectedCopy"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}/signatures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Form */
        post: operations["signForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}/hospital-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Hospital Suggestions */
        get: operations["listHospitalSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Form Preview */
        get: operations["getFormPreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}/html": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Form Html */
        get: operations["getFormHtml"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/forms/{form_id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Form Pdf */
        get: operations["getFormPdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Members
         * @description `search` matches the name, email address and GMC number.
         */
        get: operations["listMembers"];
        put?: never;
        /**
         * Add Member
         * @description Add a doctor or AMHP whom another organisation has verified.
         */
        post: operations["addMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/members/totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Member Totals */
        get: operations["getMemberTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/members/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Member */
        get: operations["getMember"];
        put?: never;
        post?: never;
        /**
         * Remove Member
         * @description Removing an admin closes their account.
         */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/users/{user_id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Suspend User
         * @description Revoke the user's tokens and cancel their future bookings.
         */
        post: operations["suspendUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/users/{user_id}/reinstate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reinstate User */
        post: operations["reinstateUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/auth/close-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Close Account
         * @description Erase the caller's contact and location data. This cannot be undone.
         */
        post: operations["closeAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Reports
         * @description The dates are inclusive, and default to the 365 days that end today.
         */
        get: operations["getReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api/crash-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Crash Report
         * @description Write a crash of the website, or of an app without Firebase, to the log.
         */
        post: operations["createCrashReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountApplication */
        AccountApplication: {
            /** Name */
            name: string;
            role: components["schemas"]["Role"];
            /** Phone */
            phone: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Gmcnumber */
            gmcNumber: string | null;
            /** S12Expirydate */
            s12ExpiryDate: string | null;
        };
        /** AccountClosureRequest */
        AccountClosureRequest: {
            /** Password */
            password: string;
        };
        /**
         * ActSection
         * @enum {string}
         */
        ActSection: "section2" | "section3";
        /**
         * ApplicationRequest
         * @description The details that an admin verifies. A doctor needs the optional ones.
         */
        ApplicationRequest: {
            /** Name */
            name: string;
            /**
             * Role
             * @enum {string}
             */
            role: "doctor" | "amhp";
            /** Phone */
            phone: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Gmcnumber */
            gmcNumber?: string | null;
            /** S12Expirydate */
            s12ExpiryDate?: string | null;
        };
        /** AssessmentCancellationRequest */
        AssessmentCancellationRequest: {
            /** Reason */
            reason?: string | null;
            /** Travelleddoctorids */
            travelledDoctorIds?: string[];
        };
        /** AssessmentCompletionRequest */
        AssessmentCompletionRequest: {
            outcome: components["schemas"]["Outcome"];
            /** Assessedat */
            assessedAt?: string | null;
            /**
             * Attendeddoctorids
             * @description Defaults to every doctor with an accepted booking.
             */
            attendedDoctorIds?: string[] | null;
            /** Suggestedpayerid */
            suggestedPayerId?: string | null;
        };
        /** AssessmentCreateRequest */
        AssessmentCreateRequest: {
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /** Orgid */
            orgId?: string | null;
            /** Postcode */
            postcode: string;
            /**
             * Scheduledat
             * Format: date-time
             */
            scheduledAt: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            /**
             * Durationminutes
             * @default 120
             */
            durationMinutes?: number;
            /**
             * Requireddoctorcount
             * @default 2
             */
            requiredDoctorCount?: number;
            /** Expertise */
            expertise?: components["schemas"]["Expertise"][];
            /** Meetingdetails */
            meetingDetails?: string | null;
            holdingPower?: components["schemas"]["HoldingPower"] | null;
            /** Holdingstartedat */
            holdingStartedAt?: string | null;
        };
        /** AssessmentResponse */
        AssessmentResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reference */
            reference: string;
            status: components["schemas"]["AssessmentStatus"];
            /** Amhpname */
            amhpName: string;
            /** District */
            district: string;
            /**
             * Scheduledat
             * Format: date-time
             */
            scheduledAt: string;
            /**
             * Amhpid
             * Format: uuid
             */
            amhpId: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Postcode */
            postcode: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            /** Requireddoctorcount */
            requiredDoctorCount: number;
            /** Accepteddoctorcount */
            acceptedDoctorCount: number;
            /** Openrequestcount */
            openRequestCount: number;
            holdingPower: components["schemas"]["HoldingPower"] | null;
            /** Holdingstartedat */
            holdingStartedAt: string | null;
            /** Deadlineat */
            deadlineAt: string | null;
            outcome: components["schemas"]["Outcome"] | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Areaname */
            areaName: string | null;
            /** Organisationname */
            organisationName: string;
            /** Amhpphones */
            amhpPhones: string[];
            /** Durationminutes */
            durationMinutes: number;
            /** Expertise */
            expertise: components["schemas"]["Expertise"][];
            /** Meetingdetails */
            meetingDetails: string | null;
            /** Holdingextensionhours */
            holdingExtensionHours: number | null;
            /** Extendableuntil */
            extendableUntil: string | null;
            /** Assessedat */
            assessedAt: string | null;
            /** Suggestedpayerid */
            suggestedPayerId: string | null;
            /** Suggestedpayername */
            suggestedPayerName: string | null;
            /** Cancellationreason */
            cancellationReason: string | null;
            /** Version */
            version: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Bookings */
            bookings: components["schemas"]["BookingSummary"][];
        };
        /**
         * AssessmentStatus
         * @enum {string}
         */
        AssessmentStatus: "draft" | "booking" | "booked" | "completed" | "cancelled";
        /**
         * AssessmentStatusGroup
         * @enum {string}
         */
        AssessmentStatusGroup: "open" | "closed";
        /** AssessmentSummary */
        AssessmentSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reference */
            reference: string;
            status: components["schemas"]["AssessmentStatus"];
            /** Amhpname */
            amhpName: string;
            /** District */
            district: string;
            /**
             * Scheduledat
             * Format: date-time
             */
            scheduledAt: string;
            /**
             * Amhpid
             * Format: uuid
             */
            amhpId: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Postcode */
            postcode: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            /** Requireddoctorcount */
            requiredDoctorCount: number;
            /** Accepteddoctorcount */
            acceptedDoctorCount: number;
            /** Openrequestcount */
            openRequestCount: number;
            holdingPower: components["schemas"]["HoldingPower"] | null;
            /** Holdingstartedat */
            holdingStartedAt: string | null;
            /** Deadlineat */
            deadlineAt: string | null;
            outcome: components["schemas"]["Outcome"] | null;
        };
        /**
         * AssessmentUpdateRequest
         * @description Null clears meetingDetails and the holding power, and is otherwise ignored.
         */
        AssessmentUpdateRequest: {
            /** Version */
            version?: number | null;
            /** Postcode */
            postcode?: string | null;
            /** Scheduledat */
            scheduledAt?: string | null;
            /** Serviceuserinitials */
            serviceUserInitials?: string | null;
            /** Localref */
            localRef?: string | null;
            /** Durationminutes */
            durationMinutes?: number | null;
            /** Requireddoctorcount */
            requiredDoctorCount?: number | null;
            /** Expertise */
            expertise?: components["schemas"]["Expertise"][] | null;
            /** Meetingdetails */
            meetingDetails?: string | null;
            holdingPower?: components["schemas"]["HoldingPower"] | null;
            /** Holdingstartedat */
            holdingStartedAt?: string | null;
        };
        /** AuditEntrySummary */
        AuditEntrySummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Action */
            action: string;
            /** Entity */
            entity: string;
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /** Assessmentid */
            assessmentId: string | null;
            /** Details */
            details: {
                [key: string]: components["schemas"]["JsonValue"];
            };
            /** Actorid */
            actorId: string | null;
            /** Actorname */
            actorName: string | null;
            actorRole: components["schemas"]["Role"] | null;
            /** Subjectname */
            subjectName: string | null;
            subjectRole: components["schemas"]["Role"] | null;
            /** Reference */
            reference: string | null;
        };
        /**
         * AuditScope
         * @description Whose entries a list holds. The last three are the history of one record.
         * @enum {string}
         */
        AuditScope: "own" | "organisation" | "assessment" | "claim" | "form";
        /** AuthenticatorCodeRequest */
        AuthenticatorCodeRequest: {
            /** Code */
            code: string;
        };
        /** AvailabilityWindow */
        AvailabilityWindow: {
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
        };
        /** Body_addClaimAttachment */
        Body_addClaimAttachment: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
        };
        /** BookingAcceptanceRequest */
        BookingAcceptanceRequest: {
            /** Version */
            version?: number | null;
            /** Note */
            note?: string | null;
        };
        /** BookingColleague */
        BookingColleague: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Phones */
            phones: string[];
        };
        /** BookingConfirmationRequest */
        BookingConfirmationRequest: {
            /** Version */
            version?: number | null;
        };
        /**
         * BookingDetails
         * @description What only the assessment's participants can see.
         */
        BookingDetails: {
            /** Postcode */
            postcode: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            /** Meetingdetails */
            meetingDetails: string | null;
            holdingPower: components["schemas"]["HoldingPower"] | null;
            /** Holdingstartedat */
            holdingStartedAt: string | null;
            /** Deadlineat */
            deadlineAt: string | null;
            /** Otherdoctors */
            otherDoctors: components["schemas"]["BookingColleague"][];
        };
        /**
         * BookingGroup
         * @enum {string}
         */
        BookingGroup: "pending" | "upcoming" | "earlier";
        /** BookingNoteRequest */
        BookingNoteRequest: {
            /** Note */
            note?: string | null;
        };
        /** BookingResponse */
        BookingResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Doctorname */
            doctorName: string;
            /** Doctorphones */
            doctorPhones: string[];
            status: components["schemas"]["BookingStatus"];
            cancellationReason: components["schemas"]["CancellationReason"] | null;
            /** Note */
            note: string | null;
            /** Isagreedbyphone */
            isAgreedByPhone: boolean;
            /** Isawaitingconfirmation */
            isAwaitingConfirmation: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Seenat */
            seenAt: string | null;
            /** Respondedat */
            respondedAt: string | null;
            /** Version */
            version: number;
            /** Reference */
            reference: string;
            assessmentStatus: components["schemas"]["AssessmentStatus"];
            /**
             * Scheduledat
             * Format: date-time
             */
            scheduledAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
            /** Durationminutes */
            durationMinutes: number;
            /** District */
            district: string;
            /** Areaname */
            areaName: string | null;
            /**
             * Distancemiles
             * @description From the doctor to the district's centre, for an open request.
             */
            distanceMiles: number | null;
            /** Expertise */
            expertise: components["schemas"]["Expertise"][];
            /** Isseconddoctor */
            isSecondDoctor: boolean;
            /**
             * Amhpid
             * Format: uuid
             */
            amhpId: string;
            /** Amhpname */
            amhpName: string;
            /** Amhpphones */
            amhpPhones: string[];
            /** Organisationname */
            organisationName: string;
            details: components["schemas"]["BookingDetails"] | null;
        };
        /**
         * BookingStatus
         * @enum {string}
         */
        BookingStatus: "requested" | "accepted" | "declined" | "cancelled" | "expired";
        /** BookingSummary */
        BookingSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Doctorname */
            doctorName: string;
            /** Doctorphones */
            doctorPhones: string[];
            status: components["schemas"]["BookingStatus"];
            cancellationReason: components["schemas"]["CancellationReason"] | null;
            /** Note */
            note: string | null;
            /** Isagreedbyphone */
            isAgreedByPhone: boolean;
            /** Isawaitingconfirmation */
            isAwaitingConfirmation: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /** Seenat */
            seenAt: string | null;
            /** Respondedat */
            respondedAt: string | null;
        };
        /** BookingsRequest */
        BookingsRequest: {
            /** Doctorids */
            doctorIds: string[];
        };
        /** BulkClaimChange */
        BulkClaimChange: {
            /** Claims */
            claims: components["schemas"]["ClaimSelection"][];
        };
        /** BulkClaimPayment */
        BulkClaimPayment: {
            /**
             * Paidon
             * Format: date
             */
            paidOn: string;
            /** Paymentreference */
            paymentReference: string;
            /** Claims */
            claims: components["schemas"]["ClaimSelection"][];
        };
        /** BulkClaimResult */
        BulkClaimResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Errorcode
             * @description Null on success
             */
            errorCode: string | null;
            /** @description The change that caused a conflict */
            latestChange: components["schemas"]["ClaimLatestChange"] | null;
        };
        /** BulkClaimResults */
        BulkClaimResults: {
            /** Results */
            results: components["schemas"]["BulkClaimResult"][];
        };
        /**
         * CancellationReason
         * @enum {string}
         */
        CancellationReason: "filled" | "cancelledByAmhp" | "withdrawn" | "assessmentCancelled" | "assessmentCompleted" | "didNotAttend" | "doctorUnavailable" | "amhpUnavailable";
        /**
         * CheckFix
         * @description A value that resolves a failed check when it is assigned to its field.
         */
        CheckFix: {
            /** Label */
            label: string;
            /** Value */
            value: string | string[];
        };
        /**
         * CheckStatus
         * @enum {string}
         */
        CheckStatus: "passed" | "failed" | "warning" | "pending";
        /** ClaimAmounts */
        ClaimAmounts: {
            /** Feetype */
            feeType: string;
            /** Feepence */
            feePence: number;
            /** Miles */
            miles: number;
            /** Mileageratepence */
            mileageRatePence: number;
            /** Mileagepence */
            mileagePence: number;
            /** Expensespence */
            expensesPence: number;
            /** Totalpence */
            totalPence: number;
        };
        /** ClaimAttachmentResponse */
        ClaimAttachmentResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Filename */
            fileName: string;
            /** Mediatype */
            mediaType: string;
            /** Sizebytes */
            sizeBytes: number;
        };
        /** ClaimChange */
        ClaimChange: {
            /** Version */
            version?: number | null;
        };
        /** ClaimCreate */
        ClaimCreate: {
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /**
             * Payingorgid
             * Format: uuid
             */
            payingOrgId: string;
            /** Feetype */
            feeType: string;
            /**
             * Miles
             * @default 0
             */
            miles?: number;
            /**
             * Expensespence
             * @default 0
             */
            expensesPence?: number;
            /**
             * Expensesdescription
             * @default
             */
            expensesDescription?: string;
        };
        /** ClaimDetail */
        ClaimDetail: {
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /** Assessmentreference */
            assessmentReference: string;
            /**
             * Assessedat
             * Format: date-time
             */
            assessedAt: string;
            /** District */
            district: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            /** Feetype */
            feeType: string;
            /** Feepence */
            feePence: number;
            /** Miles */
            miles: number;
            /** Mileageratepence */
            mileageRatePence: number;
            /** Mileagepence */
            mileagePence: number;
            /** Expensespence */
            expensesPence: number;
            /** Totalpence */
            totalPence: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reference */
            reference: string;
            status: components["schemas"]["ClaimStatus"];
            /** Version */
            version: number;
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Doctorname */
            doctorName: string;
            /** Gmcnumber */
            gmcNumber: string;
            /**
             * Payingorgid
             * Format: uuid
             */
            payingOrgId: string;
            /** Payingorgname */
            payingOrgName: string;
            /** Expensesdescription */
            expensesDescription: string;
            /** Rejectionreason */
            rejectionReason: string | null;
            /** Submittedat */
            submittedAt: string | null;
            /** Paidon */
            paidOn: string | null;
            /** Paymentreference */
            paymentReference: string | null;
            /**
             * Flags
             * @description Empty for the doctor
             * @default []
             */
            flags: components["schemas"]["ClaimFlag"][];
            /** Returntripmiles */
            returnTripMiles: number | null;
            /** Duplicatereference */
            duplicateReference: string | null;
            /** Attachments */
            attachments: components["schemas"]["ClaimAttachmentResponse"][];
            /** History */
            history: components["schemas"]["ClaimHistoryEntry"][];
        };
        /**
         * ClaimFlag
         * @enum {string}
         */
        ClaimFlag: "highMileage" | "missingReceipt" | "likelyDuplicate";
        /** ClaimHistoryEntry */
        ClaimHistoryEntry: {
            status: components["schemas"]["ClaimStatus"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            /**
             * Byuserid
             * Format: uuid
             */
            byUserId: string;
            /** Byusername */
            byUserName: string;
            /** Reason */
            reason: string | null;
            amounts: components["schemas"]["ClaimAmounts"] | null;
        };
        /** ClaimLatestChange */
        ClaimLatestChange: {
            status: components["schemas"]["ClaimStatus"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Byusername */
            byUserName: string;
        };
        /** ClaimListItem */
        ClaimListItem: {
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /** Assessmentreference */
            assessmentReference: string;
            /**
             * Assessedat
             * Format: date-time
             */
            assessedAt: string;
            /** District */
            district: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            /** Feetype */
            feeType: string;
            /** Feepence */
            feePence: number;
            /** Miles */
            miles: number;
            /** Mileageratepence */
            mileageRatePence: number;
            /** Mileagepence */
            mileagePence: number;
            /** Expensespence */
            expensesPence: number;
            /** Totalpence */
            totalPence: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reference */
            reference: string;
            status: components["schemas"]["ClaimStatus"];
            /** Version */
            version: number;
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Doctorname */
            doctorName: string;
            /** Gmcnumber */
            gmcNumber: string;
            /**
             * Payingorgid
             * Format: uuid
             */
            payingOrgId: string;
            /** Payingorgname */
            payingOrgName: string;
            /** Expensesdescription */
            expensesDescription: string;
            /** Rejectionreason */
            rejectionReason: string | null;
            /** Submittedat */
            submittedAt: string | null;
            /** Paidon */
            paidOn: string | null;
            /** Paymentreference */
            paymentReference: string | null;
            /**
             * Flags
             * @description Empty for the doctor
             * @default []
             */
            flags: components["schemas"]["ClaimFlag"][];
        };
        /** ClaimPayment */
        ClaimPayment: {
            /**
             * Paidon
             * Format: date
             */
            paidOn: string;
            /** Paymentreference */
            paymentReference: string;
            /** Version */
            version?: number | null;
        };
        /**
         * ClaimQueue
         * @description The lists of a payer's inbox.
         * @enum {string}
         */
        ClaimQueue: "toReview" | "approved" | "rejected" | "paid";
        /** ClaimRejection */
        ClaimRejection: {
            /** Version */
            version?: number | null;
            /** Reason */
            reason: string;
        };
        /** ClaimSelection */
        ClaimSelection: {
            /** Version */
            version?: number | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /**
         * ClaimSort
         * @enum {string}
         */
        ClaimSort: "submittedAt" | "assessedAt" | "totalPence" | "doctorName";
        /**
         * ClaimStatus
         * @enum {string}
         */
        ClaimStatus: "draft" | "submitted" | "underReview" | "approved" | "rejected" | "paid";
        /** ClaimSubmission */
        ClaimSubmission: {
            /** Version */
            version?: number | null;
            /** Isdeclarationaccepted */
            isDeclarationAccepted: boolean;
        };
        /** ClaimSubtotal */
        ClaimSubtotal: {
            /** Claimcount */
            claimCount: number;
            /** Totalpence */
            totalPence: number;
        };
        /** ClaimUpdate */
        ClaimUpdate: {
            /** Version */
            version?: number | null;
            /** Payingorgid */
            payingOrgId?: string | null;
            /** Feetype */
            feeType?: string | null;
            /** Miles */
            miles?: number | null;
            /** Expensespence */
            expensesPence?: number | null;
            /** Expensesdescription */
            expensesDescription?: string | null;
        };
        /** ClaimableAssessment */
        ClaimableAssessment: {
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /** Assessmentreference */
            assessmentReference: string;
            /**
             * Assessedat
             * Format: date-time
             */
            assessedAt: string;
            /** District */
            district: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            /** Suggestedpayerid */
            suggestedPayerId: string | null;
        };
        /**
         * ClauseStyle
         * @enum {string}
         */
        ClauseStyle: "reference" | "heading" | "statement" | "instruction" | "signature" | "note" | "imprint";
        /** ClinicalReasons */
        ClinicalReasons: {
            /**
             * Disorder
             * @default
             */
            disorder?: string;
            /**
             * Health
             * @default
             */
            health?: string;
            /**
             * Safety
             * @default
             */
            safety?: string;
            /**
             * Protectionofothers
             * @default
             */
            protectionOfOthers?: string;
            /**
             * Alternatives
             * @default
             */
            alternatives?: string;
            /**
             * Informaladmission
             * @default
             */
            informalAdmission?: string;
        };
        /**
         * CompletionUpdateRequest
         * @description Null clears suggestedPayerId, and is otherwise ignored.
         */
        CompletionUpdateRequest: {
            /** Version */
            version?: number | null;
            outcome?: components["schemas"]["Outcome"] | null;
            /** Attendeddoctorids */
            attendedDoctorIds?: string[] | null;
            /** Suggestedpayerid */
            suggestedPayerId?: string | null;
        };
        /** ConversationAssessment */
        ConversationAssessment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
        };
        /** ConversationPeer */
        ConversationPeer: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            role: components["schemas"]["Role"];
        };
        /** ConversationResponse */
        ConversationResponse: {
            /** Recipients */
            recipients: components["schemas"]["MessageRecipient"][];
            assessment: components["schemas"]["ConversationAssessment"] | null;
            /** Cansend */
            canSend: boolean;
            /** Messagecount */
            messageCount: number;
            /** Unreadcount */
            unreadCount: number;
        };
        /**
         * ConversationSummary
         * @description `peer` is set for direct messages, `assessment` for a thread.
         */
        ConversationSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            peer: components["schemas"]["ConversationPeer"] | null;
            assessment: components["schemas"]["ConversationAssessment"] | null;
            /** Unreadcount */
            unreadCount: number;
            lastMessage: components["schemas"]["MessageResponse"];
        };
        /** CrashReportRequest */
        CrashReportRequest: {
            /** Errorname */
            errorName: string;
            /** Frames */
            frames: string[];
            /**
             * Platform
             * @enum {string}
             */
            platform: "android" | "ios" | "web";
            /** Appversion */
            appVersion?: string | null;
        };
        /** CurrentUser */
        CurrentUser: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["UserStatus"];
            /** Statusreason */
            statusReason: string | null;
            /** Name */
            name: string;
            /** Email */
            email: string;
            /** Isemailconfirmed */
            isEmailConfirmed: boolean;
            /** Pendingemail */
            pendingEmail: string | null;
            /** Phones */
            phones: string[];
            /** Orgids */
            orgIds: string[];
            /**
             * Organisations
             * @description The verifying organisation is first.
             */
            organisations: components["schemas"]["CurrentUserOrganisation"][];
            /** Formsenabled */
            formsEnabled: boolean;
            /** Issecondfactorenabled */
            isSecondFactorEnabled: boolean;
            /** Issecondfactorrequired */
            isSecondFactorRequired: boolean;
            /** Issecondfactorsetuprequired */
            isSecondFactorSetupRequired: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** CurrentUserOrganisation */
        CurrentUserOrganisation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            type: components["schemas"]["OrganisationType"];
            /** Formsenabled */
            formsEnabled: boolean;
        };
        /**
         * DetentionGround
         * @enum {string}
         */
        DetentionGround: "health" | "safety" | "protectionOfOthers";
        /** DirectoryOrganisation */
        DirectoryOrganisation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Odscode */
            odsCode: string;
            type: components["schemas"]["OrganisationType"];
            /** Formsenabled */
            formsEnabled: boolean;
            /** Feerates */
            feeRates: {
                [key: string]: number;
            };
            /** Mileageratepence */
            mileageRatePence: number;
            /**
             * Rateschedules
             * @description Latest effective date first
             */
            rateSchedules: components["schemas"]["Rates"][];
        };
        /** DoctorClaimTotals */
        DoctorClaimTotals: {
            /** Awaitingpaymentpence */
            awaitingPaymentPence: number;
            /** Awaitingpaymentbypayer */
            awaitingPaymentByPayer: components["schemas"]["PayerSubtotal"][];
            /** Paidthistaxyearpence */
            paidThisTaxYearPence: number;
            /**
             * Taxyearstartson
             * Format: date
             */
            taxYearStartsOn: string;
        };
        /** DoctorDetail */
        DoctorDetail: {
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Name */
            name: string;
            /** Phones */
            phones: string[];
            /** Expertise */
            expertise: components["schemas"]["Expertise"][];
            /** Languages */
            languages: components["schemas"]["Language"][];
            gender: components["schemas"]["Gender"] | null;
            /** Isapproved */
            isApproved: boolean;
            /** Availablefrom */
            availableFrom: string | null;
            /** Availableuntil */
            availableUntil: string | null;
            /** Isbooked */
            isBooked: boolean;
            /** Bookedfrom */
            bookedFrom: string | null;
            /** Bookeduntil */
            bookedUntil: string | null;
            /** @description Status of the doctor's latest booking for assessmentId */
            bookingStatus: components["schemas"]["BookingStatus"] | null;
            /** Gmcnumber */
            gmcNumber: string;
            /**
             * S12Expirydate
             * Format: date
             */
            s12ExpiryDate: string;
            /** Verifyingorgname */
            verifyingOrgName: string;
            /** Acceptscallswithoutslot */
            acceptsCallsWithoutSlot: boolean;
            /** Upcomingslots */
            upcomingSlots: components["schemas"]["AvailabilityWindow"][];
        };
        /**
         * DoctorListing
         * @description A doctor as an AMHP sees them, at the searched time.
         */
        DoctorListing: {
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Name */
            name: string;
            /** Phones */
            phones: string[];
            /** Expertise */
            expertise: components["schemas"]["Expertise"][];
            /** Languages */
            languages: components["schemas"]["Language"][];
            gender: components["schemas"]["Gender"] | null;
            /** Isapproved */
            isApproved: boolean;
            /** Availablefrom */
            availableFrom: string | null;
            /** Availableuntil */
            availableUntil: string | null;
            /** Isbooked */
            isBooked: boolean;
            /** Bookedfrom */
            bookedFrom: string | null;
            /** Bookeduntil */
            bookedUntil: string | null;
            /** @description Status of the doctor's latest booking for assessmentId */
            bookingStatus: components["schemas"]["BookingStatus"] | null;
        };
        /** DoctorMatch */
        DoctorMatch: {
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Name */
            name: string;
            /** Phones */
            phones: string[];
            /** Expertise */
            expertise: components["schemas"]["Expertise"][];
            /** Languages */
            languages: components["schemas"]["Language"][];
            gender: components["schemas"]["Gender"] | null;
            /** Isapproved */
            isApproved: boolean;
            /** Availablefrom */
            availableFrom: string | null;
            /** Availableuntil */
            availableUntil: string | null;
            /** Isbooked */
            isBooked: boolean;
            /** Bookedfrom */
            bookedFrom: string | null;
            /** Bookeduntil */
            bookedUntil: string | null;
            /** @description Status of the doctor's latest booking for assessmentId */
            bookingStatus: components["schemas"]["BookingStatus"] | null;
            /** Distancemiles */
            distanceMiles: number;
            /** Islive */
            isLive: boolean;
            /**
             * Maplat
             * @description Rounded to about 1 km
             */
            mapLat: number;
            /**
             * Maplng
             * @description Rounded to about 1 km
             */
            mapLng: number;
        };
        /** DoctorMatchPage */
        DoctorMatchPage: {
            /** Items */
            items: components["schemas"]["DoctorMatch"][];
            /** Nextcursor */
            nextCursor: string | null;
            origin: components["schemas"]["PostcodeLookupResult"];
        };
        /** DoctorSearchCriteria */
        DoctorSearchCriteria: {
            /**
             * Scheduledat
             * @description Default: now
             */
            scheduledAt?: string | null;
            /** Assessmentid */
            assessmentId?: string | null;
            /** Postcode */
            postcode?: string | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /**
             * Radiusmiles
             * @default 10
             */
            radiusMiles?: number;
            /** Expertise */
            expertise?: components["schemas"]["Expertise"][];
            language?: components["schemas"]["Language"] | null;
            gender?: components["schemas"]["Gender"] | null;
        };
        /**
         * EmailCategory
         * @description The kinds of email that a user can mute.
         * @enum {string}
         */
        EmailCategory: "bookings" | "claims" | "reminders";
        /** EmailChangeRequest */
        EmailChangeRequest: {
            /** Password */
            password: string;
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /**
         * Expertise
         * @enum {string}
         */
        Expertise: "camhs" | "learningDisability" | "autism" | "olderAdults" | "forensic" | "substanceUse" | "eatingDisorders" | "perinatal" | "generalAdult" | "generalPractice";
        /** FieldError */
        FieldError: {
            /** Field */
            field: string;
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /**
         * FillTimeBucket
         * @description The assessments that took from min_minutes up to, but excluding, max_minutes.
         */
        FillTimeBucket: {
            /** Minminutes */
            minMinutes: number;
            /** Maxminutes */
            maxMinutes: number | null;
            /** Assessmentcount */
            assessmentCount: number;
        };
        /** FillTimeFigures */
        FillTimeFigures: {
            /**
             * Requestedcount
             * @default 0
             */
            requestedCount: number;
            /**
             * Filledcount
             * @default 0
             */
            filledCount: number;
            /** Medianminutes */
            medianMinutes: number | null;
            /** P90Minutes */
            p90Minutes: number | null;
        };
        /**
         * FillTimeReport
         * @description The time from an assessment's first request until its team was full.
         */
        FillTimeReport: {
            total: components["schemas"]["FillTimeFigures"];
            /** Months */
            months: components["schemas"]["MonthlyFillTime"][];
            /** Buckets */
            buckets: components["schemas"]["FillTimeBucket"][];
        };
        /**
         * FormAction
         * @enum {string}
         */
        FormAction: "edit" | "share" | "sign" | "void" | "copy";
        /**
         * FormCheck
         * @description One result. A check that fails in several fields has one for each.
         */
        FormCheck: {
            /** Code */
            code: string;
            status: components["schemas"]["CheckStatus"];
            /** Title */
            title: string;
            /** Detail */
            detail: string;
            /** Field */
            field: string | null;
            fix: components["schemas"]["CheckFix"] | null;
        };
        /** FormCreateRequest */
        FormCreateRequest: {
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            templateCode: components["schemas"]["TemplateCode"];
        };
        /** FormDetail */
        FormDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            templateCode: components["schemas"]["TemplateCode"];
            /** Title */
            title: string;
            status: components["schemas"]["FormStatus"];
            /** Supersededat */
            supersededAt: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Creatorid
             * Format: uuid
             */
            creatorId: string;
            /** Version */
            version: number;
            /** Contenthash */
            contentHash: string;
            fields: components["schemas"]["FormFields"];
            /** Participantids */
            participantIds: string[];
            /** Participants */
            participants: components["schemas"]["FormParticipant"][];
            /** Signers */
            signers: components["schemas"]["FormParticipant"][];
            /** Signatures */
            signatures: components["schemas"]["FormSignatureRecord"][];
            /** Pdfpath */
            pdfPath: string | null;
            /** Correctsformid */
            correctsFormId: string | null;
            /** Correctedcopyid */
            correctedCopyId: string | null;
            /** Recommendationoptions */
            recommendationOptions: components["schemas"]["RecommendationOption"][];
            /** Admitby */
            admitBy: string | null;
            /** Allowedactions */
            allowedActions: components["schemas"]["FormAction"][];
            /** Checks */
            checks: components["schemas"]["FormCheck"][];
        };
        /** FormFields */
        FormFields: {
            /**
             * Patientname
             * @default
             */
            patientName?: string;
            /**
             * Patientaddress
             * @default
             */
            patientAddress?: string;
            /** Practitioners */
            practitioners?: components["schemas"]["Practitioner"][];
            /** Grounds */
            grounds?: components["schemas"]["DetentionGround"][];
            reasons?: components["schemas"]["ClinicalReasons"];
            /** Treatmenthospitals */
            treatmentHospitals?: string[];
            /**
             * Hospitalname
             * @default
             */
            hospitalName?: string;
            /**
             * Hospitaladdress
             * @default
             */
            hospitalAddress?: string;
            applicant?: components["schemas"]["SignerDetails"];
            /**
             * Actingauthority
             * @default
             */
            actingAuthority?: string;
            /**
             * Approvingauthority
             * @default
             */
            approvingAuthority?: string;
            /** Lastseenon */
            lastSeenOn?: string | null;
            nearestRelative?: components["schemas"]["NearestRelative"];
            /** Recommendationformids */
            recommendationFormIds?: string[];
            /** Paperrecommendations */
            paperRecommendations?: components["schemas"]["PaperRecommendation"][];
            /**
             * Noacquaintancereason
             * @default
             */
            noAcquaintanceReason?: string;
        };
        /**
         * FormGroup
         * @description The sections of the list of forms, in display order.
         * @enum {string}
         */
        FormGroup: "sharedWithMe" | "drafts" | "sharedByMe" | "signed" | "void";
        /** FormHtml */
        FormHtml: {
            /** Html */
            html: string;
        };
        /** FormListItem */
        FormListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Assessmentid
             * Format: uuid
             */
            assessmentId: string;
            /** Serviceuserinitials */
            serviceUserInitials: string;
            /** Localref */
            localRef: string;
            templateCode: components["schemas"]["TemplateCode"];
            /** Title */
            title: string;
            status: components["schemas"]["FormStatus"];
            /** Supersededat */
            supersededAt: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Creatorname */
            creatorName: string;
            creatorRole: components["schemas"]["Role"];
            group: components["schemas"]["FormGroup"];
            /** Isawaitingmysignature */
            isAwaitingMySignature: boolean;
        };
        /** FormParticipant */
        FormParticipant: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Name */
            name: string;
            role: components["schemas"]["Role"];
            /** Isparticipant */
            isParticipant: boolean;
            /** Canuseforms */
            canUseForms: boolean;
        };
        /** FormSignatureRecord */
        FormSignatureRecord: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Imagepath */
            imagePath: string;
            /**
             * Signedat
             * Format: date-time
             */
            signedAt: string;
            /** Version */
            version: number;
            /** Contenthash */
            contentHash: string;
        };
        /**
         * FormSignatureRequest
         * @description Takes either `strokes` or `typedName`.
         */
        FormSignatureRequest: {
            /** Confirmationtoken */
            confirmationToken: string;
            /** Version */
            version: number;
            /** Contenthash */
            contentHash?: string | null;
            /** Isdeclarationaccepted */
            isDeclarationAccepted: boolean;
            /** Strokes */
            strokes?: [
                number,
                number
            ][][] | null;
            /** Typedname */
            typedName?: string | null;
        };
        /**
         * FormStatus
         * @enum {string}
         */
        FormStatus: "draft" | "shared" | "partiallySigned" | "signed" | "void";
        /** FormStep */
        FormStep: {
            /** Title */
            title: string;
            /** Questions */
            questions: components["schemas"]["Question"][];
        };
        /** FormTemplate */
        FormTemplate: {
            code: components["schemas"]["TemplateCode"];
            section: components["schemas"]["ActSection"];
            kind: components["schemas"]["TemplateKind"];
            /** Title */
            title: string;
            /** Description */
            description: string;
            signerRole: components["schemas"]["Role"];
            /** Declarations */
            declarations: string[];
            /** Steps */
            steps: components["schemas"]["FormStep"][];
        };
        /**
         * FormUpdateRequest
         * @description Objects merge, `practitioners` merge by `userId`, and other lists replace.
         */
        FormUpdateRequest: {
            fields: components["schemas"]["FormFields"];
            /** Version */
            version?: number | null;
        };
        /**
         * Gender
         * @enum {string}
         */
        Gender: "female" | "male" | "nonBinary";
        /** Health */
        Health: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /** HoldingExtensionRequest */
        HoldingExtensionRequest: {
            /** Hours */
            hours: number;
            /**
             * Isgroundconfirmed
             * @description The examining doctor authorised it for the person's condition.
             * @constant
             */
            isGroundConfirmed: true;
        };
        /**
         * HoldingPower
         * @enum {string}
         */
        HoldingPower: "section135" | "section136" | "section5_2" | "section5_4";
        /** HospitalSuggestion */
        HospitalSuggestion: {
            /** Name */
            name: string;
            /** Address */
            address: string;
        };
        /** HourlySearches */
        HourlySearches: {
            /** Weekday */
            weekday: number;
            /** Hour */
            hour: number;
            /** Searchcount */
            searchCount: number;
            /** Emptysearchcount */
            emptySearchCount: number;
        };
        /** IdentityConfirmation */
        IdentityConfirmation: {
            /** Confirmationtoken */
            confirmationToken: string;
        };
        /** IdentityConfirmationRequest */
        IdentityConfirmationRequest: {
            /** Password */
            password: string;
            /**
             * Formid
             * Format: uuid
             */
            formId: string;
        };
        /** InboxTotals */
        InboxTotals: {
            toReview: components["schemas"]["ClaimSubtotal"];
            approved: components["schemas"]["ClaimSubtotal"];
            /** Mediandaystopay */
            medianDaysToPay: number | null;
            /**
             * Recentpaymentcount
             * @description The sample of medianDaysToPay
             */
            recentPaymentCount: number;
        };
        /** Invitation */
        Invitation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** InvitationAcceptanceRequest */
        InvitationAcceptanceRequest: {
            /** Devicename */
            deviceName?: string | null;
            /**
             * Usecookie
             * @description Set an HttpOnly cookie instead of returning refreshToken.
             * @default false
             */
            useCookie?: boolean;
            /** Token */
            token: string;
            /** Name */
            name: string;
            /** Password */
            password: string;
        };
        /** InvitationPreview */
        InvitationPreview: {
            /** Email */
            email: string;
            /** Organisationname */
            organisationName: string;
        };
        /** InvitationRequest */
        InvitationRequest: {
            /** Id */
            id?: string | null;
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        JsonValue: unknown;
        /**
         * Language
         * @enum {string}
         */
        Language: "english" | "britishSignLanguage" | "albanian" | "arabic" | "bengali" | "bulgarian" | "cantonese" | "farsi" | "french" | "german" | "greek" | "gujarati" | "hindi" | "igbo" | "italian" | "kurdish" | "lithuanian" | "malayalam" | "mandarin" | "nepali" | "pashto" | "polish" | "portuguese" | "punjabi" | "romanian" | "russian" | "sinhala" | "somali" | "spanish" | "swahili" | "tamil" | "telugu" | "tigrinya" | "turkish" | "ukrainian" | "urdu" | "vietnamese" | "welsh" | "yoruba";
        /** LeaveRequest */
        LeaveRequest: {
            /**
             * Id
             * Format: uuid
             */
            id?: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             * @description Inclusive.
             */
            endDate: string;
        };
        /** LeaveResponse */
        LeaveResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
        };
        /** LinkTokenRequest */
        LinkTokenRequest: {
            /** Token */
            token: string;
        };
        /** LiveLocationRequest */
        LiveLocationRequest: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** MapBounds */
        MapBounds: {
            /** South */
            south: number;
            /** West */
            west: number;
            /** North */
            north: number;
            /** East */
            east: number;
        };
        /** Member */
        Member: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["UserStatus"];
            /** Name */
            name: string;
            /** Email */
            email: string | null;
            /** Isemailconfirmed */
            isEmailConfirmed: boolean;
            /** Gmcnumber */
            gmcNumber: string | null;
            /** S12Expirydate */
            s12ExpiryDate: string | null;
            /** Reviewrequestedat */
            reviewRequestedAt: string | null;
            /** Phones */
            phones: string[];
            /** Issecondfactorenabled */
            isSecondFactorEnabled: boolean;
            /** Verifyingorgname */
            verifyingOrgName: string;
            /** Ismanaged */
            isManaged: boolean;
            /** Version */
            version: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Statusreason */
            statusReason: string | null;
            pendingChange: components["schemas"]["MemberChange"] | null;
            /** Verifications */
            verifications: components["schemas"]["MemberVerification"][];
            /** Successororgname */
            successorOrgName: string | null;
        };
        /** MemberChange */
        MemberChange: {
            /** Name */
            name: string | null;
            /** Gmcnumber */
            gmcNumber: string | null;
            /** S12Expirydate */
            s12ExpiryDate: string | null;
        };
        /**
         * MemberGroup
         * @description `pending` holds the new users and profile changes that await the caller.
         * @enum {string}
         */
        MemberGroup: "pending" | "active" | "inactive";
        /** MemberSummary */
        MemberSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            status: components["schemas"]["UserStatus"];
            /** Name */
            name: string;
            /** Email */
            email: string | null;
            /** Isemailconfirmed */
            isEmailConfirmed: boolean;
            /** Gmcnumber */
            gmcNumber: string | null;
            /** S12Expirydate */
            s12ExpiryDate: string | null;
            /** Reviewrequestedat */
            reviewRequestedAt: string | null;
        };
        /** MemberTotals */
        MemberTotals: {
            /** Pendingcount */
            pendingCount: number;
            /** Activecount */
            activeCount: number;
            /** Secondfactorcount */
            secondFactorCount: number;
            /** Expiringapprovalcount */
            expiringApprovalCount: number;
        };
        /** MemberVerification */
        MemberVerification: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Adminname */
            adminName: string;
            /** Checks */
            checks: components["schemas"]["VerificationCheck"][];
            /** Note */
            note: string | null;
            /** Wasemailconfirmed */
            wasEmailConfirmed: boolean;
            /**
             * Verifiedat
             * Format: date-time
             */
            verifiedAt: string;
        };
        /** MembershipRequest */
        MembershipRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** MessageCreateRequest */
        MessageCreateRequest: {
            /** Id */
            id?: string | null;
            /** Text */
            text: string;
        };
        /** MessageRecipient */
        MessageRecipient: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            role: components["schemas"]["Role"];
            /** Phones */
            phones: string[];
        };
        /** MessageResponse */
        MessageResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Sequence */
            sequence: number;
            /**
             * Senderid
             * Format: uuid
             */
            senderId: string;
            /** Sendername */
            senderName: string;
            senderRole: components["schemas"]["Role"];
            /** Text */
            text: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** MonthlyFillTime */
        MonthlyFillTime: {
            /**
             * Requestedcount
             * @default 0
             */
            requestedCount: number;
            /**
             * Filledcount
             * @default 0
             */
            filledCount: number;
            /** Medianminutes */
            medianMinutes: number | null;
            /** P90Minutes */
            p90Minutes: number | null;
            /**
             * Month
             * Format: date
             */
            month: string;
        };
        /** MonthlySpend */
        MonthlySpend: {
            /**
             * Claimcount
             * @default 0
             */
            claimCount: number;
            /**
             * Feepence
             * @default 0
             */
            feePence: number;
            /**
             * Mileagepence
             * @default 0
             */
            mileagePence: number;
            /**
             * Expensespence
             * @default 0
             */
            expensesPence: number;
            /**
             * Totalpence
             * @default 0
             */
            totalPence: number;
            /** Mediandaystopay */
            medianDaysToPay: number | null;
            /**
             * Month
             * Format: date
             */
            month: string;
        };
        /** NearbyDoctor */
        NearbyDoctor: {
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /** Name */
            name: string;
            /** Phones */
            phones: string[];
            /** Expertise */
            expertise: components["schemas"]["Expertise"][];
            /** Languages */
            languages: components["schemas"]["Language"][];
            gender: components["schemas"]["Gender"] | null;
            /** Isapproved */
            isApproved: boolean;
            /** Availablefrom */
            availableFrom: string | null;
            /** Availableuntil */
            availableUntil: string | null;
            /** Isbooked */
            isBooked: boolean;
            /** Bookedfrom */
            bookedFrom: string | null;
            /** Bookeduntil */
            bookedUntil: string | null;
            /** @description Status of the doctor's latest booking for assessmentId */
            bookingStatus: components["schemas"]["BookingStatus"] | null;
            /** Distancemiles */
            distanceMiles: number;
        };
        /** NearestRelative */
        NearestRelative: {
            status?: components["schemas"]["RelativeStatus"] | null;
            /**
             * Name
             * @default
             */
            name?: string;
            /**
             * Address
             * @default
             */
            address?: string;
            authorisedBy?: components["schemas"]["RelativeAuthoriser"] | null;
            /** Isinformed */
            isInformed?: boolean | null;
            /** Isconsulted */
            isConsulted?: boolean | null;
            /** Hasobjected */
            hasObjected?: boolean | null;
            notConsultedGround?: components["schemas"]["NotConsultedGround"] | null;
            /**
             * Notconsultedreason
             * @default
             */
            notConsultedReason?: string;
        };
        /**
         * NotConsultedGround
         * @enum {string}
         */
        NotConsultedGround: "notPracticable" | "unreasonableDelay";
        /** NotificationResponse */
        NotificationResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Type */
            type: string;
            /** Targetpath */
            targetPath: string;
            /** Params */
            params: {
                [key: string]: components["schemas"]["JsonValue"];
            };
            /** Read */
            read: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** OrganisationSettings */
        OrganisationSettings: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Odscode */
            odsCode: string;
            type: components["schemas"]["OrganisationType"];
            /** Formsenabled */
            formsEnabled: boolean;
            /** Feerates */
            feeRates: {
                [key: string]: number;
            };
            /** Mileageratepence */
            mileageRatePence: number;
            /** Issecondfactorrequired */
            isSecondFactorRequired: boolean;
            /**
             * Rateschedules
             * @description Latest effective date first
             */
            rateSchedules: components["schemas"]["RateHistoryEntry"][];
        };
        /**
         * OrganisationType
         * @enum {string}
         */
        OrganisationType: "paying" | "amhpService" | "both";
        /** OrganisationUpdate */
        OrganisationUpdate: {
            /** Formsenabled */
            formsEnabled?: boolean | null;
            /** Issecondfactorrequired */
            isSecondFactorRequired?: boolean | null;
            /** Feerates */
            feeRates?: {
                [key: string]: number;
            } | null;
            /** Mileageratepence */
            mileageRatePence?: number | null;
            /** Effectivefrom */
            effectiveFrom?: string | null;
        };
        /**
         * Outcome
         * @enum {string}
         */
        Outcome: "section2" | "section3" | "section4" | "informalAdmission" | "communitySupport" | "noFurtherAction" | "awaitingBed" | "notPossible" | "other";
        /** Page[AssessmentSummary] */
        Page_AssessmentSummary_: {
            /** Items */
            items: components["schemas"]["AssessmentSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[AuditEntrySummary] */
        Page_AuditEntrySummary_: {
            /** Items */
            items: components["schemas"]["AuditEntrySummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[BookingResponse] */
        Page_BookingResponse_: {
            /** Items */
            items: components["schemas"]["BookingResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ClaimListItem] */
        Page_ClaimListItem_: {
            /** Items */
            items: components["schemas"]["ClaimListItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ClaimableAssessment] */
        Page_ClaimableAssessment_: {
            /** Items */
            items: components["schemas"]["ClaimableAssessment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[ConversationSummary] */
        Page_ConversationSummary_: {
            /** Items */
            items: components["schemas"]["ConversationSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[DoctorListing] */
        Page_DoctorListing_: {
            /** Items */
            items: components["schemas"]["DoctorListing"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FormListItem] */
        Page_FormListItem_: {
            /** Items */
            items: components["schemas"]["FormListItem"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[FormTemplate] */
        Page_FormTemplate_: {
            /** Items */
            items: components["schemas"]["FormTemplate"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[HospitalSuggestion] */
        Page_HospitalSuggestion_: {
            /** Items */
            items: components["schemas"]["HospitalSuggestion"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Invitation] */
        Page_Invitation_: {
            /** Items */
            items: components["schemas"]["Invitation"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[LeaveResponse] */
        Page_LeaveResponse_: {
            /** Items */
            items: components["schemas"]["LeaveResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[MemberSummary] */
        Page_MemberSummary_: {
            /** Items */
            items: components["schemas"]["MemberSummary"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[MessageResponse] */
        Page_MessageResponse_: {
            /** Items */
            items: components["schemas"]["MessageResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[NotificationResponse] */
        Page_NotificationResponse_: {
            /** Items */
            items: components["schemas"]["NotificationResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SettlementLabel] */
        Page_SettlementLabel_: {
            /** Items */
            items: components["schemas"]["SettlementLabel"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SignedInDevice] */
        Page_SignedInDevice_: {
            /** Items */
            items: components["schemas"]["SignedInDevice"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[SlotResponse] */
        Page_SlotResponse_: {
            /** Items */
            items: components["schemas"]["SlotResponse"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[TeamAssessment] */
        Page_TeamAssessment_: {
            /** Items */
            items: components["schemas"]["TeamAssessment"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** Page[Union[DirectoryOrganisation, PublicOrganisation]] */
        Page_Union_DirectoryOrganisation__PublicOrganisation__: {
            /** Items */
            items: (components["schemas"]["DirectoryOrganisation"] | components["schemas"]["PublicOrganisation"])[];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * PaperRecommendation
         * @description One doctor's particulars, as the AMHP reads them from a paper form.
         */
        PaperRecommendation: {
            section?: components["schemas"]["ActSection"] | null;
            /**
             * Doctorname
             * @default
             */
            doctorName?: string;
            /**
             * Gmcnumber
             * @default
             */
            gmcNumber?: string;
            /** Examinedon */
            examinedOn?: string | null;
            /** Signedon */
            signedOn?: string | null;
            /** Issection12Approved */
            isSection12Approved?: boolean | null;
            /** Haspreviousacquaintance */
            hasPreviousAcquaintance?: boolean | null;
            /**
             * Patientname
             * @default
             */
            patientName?: string;
            /**
             * Patientaddress
             * @default
             */
            patientAddress?: string;
            /** Treatmenthospitals */
            treatmentHospitals?: string[];
        };
        /** PasswordChangeRequest */
        PasswordChangeRequest: {
            /** Password */
            password: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordCheckRequest */
        PasswordCheckRequest: {
            /** Password */
            password: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /** Token */
            token: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PayerSubtotal */
        PayerSubtotal: {
            /** Claimcount */
            claimCount: number;
            /** Totalpence */
            totalPence: number;
            /**
             * Payingorgid
             * Format: uuid
             */
            payingOrgId: string;
            /** Payingorgname */
            payingOrgName: string;
            /**
             * Oldestsubmittedat
             * Format: date-time
             */
            oldestSubmittedAt: string;
        };
        /** PendingProfileChange */
        PendingProfileChange: {
            /** Name */
            name: string | null;
            /** Gmcnumber */
            gmcNumber: string | null;
            /** S12Expirydate */
            s12ExpiryDate: string | null;
            /**
             * Requestedat
             * Format: date-time
             */
            requestedAt: string;
        };
        /** PhoneBookingRequest */
        PhoneBookingRequest: {
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
        };
        /** PostcodeLookupResult */
        PostcodeLookupResult: {
            /** Postcode */
            postcode: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Areaname */
            areaName: string;
        };
        /**
         * PostcodeOrPoint
         * @description Either `postcode`, or `lat` and `lng`.
         */
        PostcodeOrPoint: {
            /** Postcode */
            postcode?: string | null;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
        };
        /** Practitioner */
        Practitioner: {
            /**
             * Name
             * @default
             */
            name?: string;
            /**
             * Address
             * @default
             */
            address?: string;
            /**
             * Email
             * @default
             */
            email?: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Examinedon */
            examinedOn?: string | null;
            /** Haspreviousacquaintance */
            hasPreviousAcquaintance?: boolean | null;
        };
        /** PrintedAnswer */
        PrintedAnswer: {
            /** Text */
            text: string;
            /** Heading */
            heading: string | null;
        };
        /** PrintedForm */
        PrintedForm: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            templateCode: components["schemas"]["TemplateCode"];
            /** Version */
            version: number;
            /** Contenthash */
            contentHash: string;
            /** Watermarks */
            watermarks: string[];
            /** Paragraphs */
            paragraphs: components["schemas"]["PrintedParagraph"][];
        };
        /** PrintedParagraph */
        PrintedParagraph: {
            style: components["schemas"]["ClauseStyle"];
            /** Label */
            label: string | null;
            /** Indentlevel */
            indentLevel: number;
            /** Segments */
            segments: components["schemas"]["PrintedText"][];
            /** Answers */
            answers: components["schemas"]["PrintedAnswer"][];
            signature: components["schemas"]["PrintedSignature"] | null;
        };
        /** PrintedSignature */
        PrintedSignature: {
            image: components["schemas"]["SignatureImage"];
            /** Datetext */
            dateText: string;
            /** Caption */
            caption: string;
        };
        /** PrintedText */
        PrintedText: {
            /** Text */
            text: string;
            /**
             * Isstruckout
             * @default false
             */
            isStruckOut: boolean;
        };
        /** Problem */
        Problem: {
            /** Title */
            title: string;
            /** Status */
            status: number;
            /** Detail */
            detail: string;
            /** Code */
            code: string;
            /** Errors */
            errors: components["schemas"]["FieldError"][];
            /** Params */
            params: {
                [key: string]: components["schemas"]["JsonValue"];
            };
        };
        /** Profile */
        Profile: {
            /** Gmcnumber */
            gmcNumber: string | null;
            /** S12Expirydate */
            s12ExpiryDate: string | null;
            /** Expertise */
            expertise: components["schemas"]["Expertise"][];
            /** Languages */
            languages: components["schemas"]["Language"][];
            gender: components["schemas"]["Gender"] | null;
            /** Basepostcode */
            basePostcode: string | null;
            /** Baselat */
            baseLat: number | null;
            /** Baselng */
            baseLng: number | null;
            /**
             * Acceptscallswithoutslot
             * @default false
             */
            acceptsCallsWithoutSlot: boolean;
            /**
             * Sharelivelocation
             * @default false
             */
            shareLiveLocation: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            /** Name */
            name: string;
            /** Email */
            email: string;
            /** Phones */
            phones: string[];
            /** Workaddress */
            workAddress: string | null;
            /** Actingauthority */
            actingAuthority: string | null;
            /** Approvingauthority */
            approvingAuthority: string | null;
            /** Mutedemailcategories */
            mutedEmailCategories: components["schemas"]["EmailCategory"][];
            /** Version */
            version: number;
            pendingChange: components["schemas"]["PendingProfileChange"] | null;
        };
        /**
         * ProfileUpdate
         * @description An omitted field is unchanged, and null clears an optional one.
         */
        ProfileUpdate: {
            /** Version */
            version?: number | null;
            /** Name */
            name?: string | null;
            /** Phones */
            phones?: string[] | null;
            /** Workaddress */
            workAddress?: string | null;
            /** Mutedemailcategories */
            mutedEmailCategories?: components["schemas"]["EmailCategory"][] | null;
            /** Actingauthority */
            actingAuthority?: string | null;
            /** Approvingauthority */
            approvingAuthority?: string | null;
            /** Gmcnumber */
            gmcNumber?: string | null;
            /** S12Expirydate */
            s12ExpiryDate?: string | null;
            /** Expertise */
            expertise?: components["schemas"]["Expertise"][] | null;
            /** Languages */
            languages?: components["schemas"]["Language"][] | null;
            gender?: components["schemas"]["Gender"] | null;
            /** Basepostcode */
            basePostcode?: string | null;
            /** Acceptscallswithoutslot */
            acceptsCallsWithoutSlot?: boolean | null;
            /** Sharelivelocation */
            shareLiveLocation?: boolean | null;
        };
        /** PublicOrganisation */
        PublicOrganisation: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Odscode */
            odsCode: string;
            type: components["schemas"]["OrganisationType"];
        };
        /** Question */
        Question: {
            /** Path */
            path: string;
            kind: components["schemas"]["QuestionKind"];
            /** Label */
            label: string;
            /** Hint */
            hint: string | null;
            /**
             * Isrequired
             * @default true
             */
            isRequired: boolean;
            /** Maxlength */
            maxLength: number | null;
            /** Options */
            options: components["schemas"]["QuestionOption"][];
            /** Conditions */
            conditions: components["schemas"]["QuestionCondition"][];
            /** Itemquestions */
            itemQuestions: components["schemas"]["Question"][];
            /** Addresspath */
            addressPath: string | null;
        };
        /**
         * QuestionCondition
         * @description Holds when the answer at `path` is, or contains, one of `values`.
         */
        QuestionCondition: {
            /** Path */
            path: string;
            /** Values */
            values: (string | boolean)[];
        };
        /**
         * QuestionKind
         * @enum {string}
         */
        QuestionKind: "line" | "email" | "gmcNumber" | "address" | "paragraph" | "date" | "boolean" | "choice" | "multipleChoice" | "hospital" | "hospitalList" | "recommendationList" | "practitionerList" | "paperList";
        /** QuestionOption */
        QuestionOption: {
            /** Value */
            value: string;
            /** Label */
            label: string;
        };
        /** RateHistoryEntry */
        RateHistoryEntry: {
            /**
             * Effectivefrom
             * Format: date
             */
            effectiveFrom: string;
            /** Feerates */
            feeRates: {
                [key: string]: number;
            };
            /** Mileageratepence */
            mileageRatePence: number;
            /** Updatedbyname */
            updatedByName: string | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** Rates */
        Rates: {
            /**
             * Effectivefrom
             * Format: date
             */
            effectiveFrom: string;
            /** Feerates */
            feeRates: {
                [key: string]: number;
            };
            /** Mileageratepence */
            mileageRatePence: number;
        };
        /** ReadMarkerRequest */
        ReadMarkerRequest: {
            /** Sequence */
            sequence: number;
        };
        /**
         * RecommendationOption
         * @description A signed recommendation form of the same assessment.
         */
        RecommendationOption: {
            /**
             * Formid
             * Format: uuid
             */
            formId: string;
            templateCode: components["schemas"]["TemplateCode"];
            /** Doctornames */
            doctorNames: string[];
            /**
             * Signedon
             * Format: date
             */
            signedOn: string;
            /** Iscitable */
            isCitable: boolean;
        };
        /** RecoveryCodes */
        RecoveryCodes: {
            /** Recoverycodes */
            recoveryCodes: string[];
        };
        /**
         * RefreshTokenRequest
         * @description Without `refreshToken`, the token is read from the cookie.
         */
        RefreshTokenRequest: {
            /** Refreshtoken */
            refreshToken?: string | null;
            /**
             * Usecookie
             * @default false
             */
            useCookie?: boolean;
        };
        /** RegistrationRequest */
        RegistrationRequest: {
            /** Devicename */
            deviceName?: string | null;
            /**
             * Usecookie
             * @description Set an HttpOnly cookie instead of returning refreshToken.
             * @default false
             */
            useCookie?: boolean;
            /** Name */
            name: string;
            /**
             * Role
             * @enum {string}
             */
            role: "doctor" | "amhp";
            /** Phone */
            phone: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Gmcnumber */
            gmcNumber?: string | null;
            /** S12Expirydate */
            s12ExpiryDate?: string | null;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /**
         * RelativeAuthoriser
         * @enum {string}
         */
        RelativeAuthoriser: "countyCourt" | "nearestRelative";
        /**
         * RelativeStatus
         * @enum {string}
         */
        RelativeStatus: "known" | "authorised" | "notAscertained" | "none";
        /**
         * Reports
         * @description A report is null if it does not fit the organisation's type.
         */
        Reports: {
            fillTimes: components["schemas"]["FillTimeReport"] | null;
            searches: components["schemas"]["SearchReport"] | null;
            spend: components["schemas"]["SpendReport"] | null;
        };
        /** ResetLinkRequest */
        ResetLinkRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** ReviewedUser */
        ReviewedUser: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["UserStatus"];
            /** Version */
            version: number;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "doctor" | "amhp" | "admin";
        /** SearchReport */
        SearchReport: {
            /** Searchcount */
            searchCount: number;
            /** Emptysearchcount */
            emptySearchCount: number;
            /** Hours */
            hours: components["schemas"]["HourlySearches"][];
        };
        /** SearchSuggestions */
        SearchSuggestions: {
            /**
             * Radiusmiles
             * @description The smallest wider radius with a match
             */
            radiusMiles: number | null;
            /**
             * Scheduledat
             * @description The next slot start with a match
             */
            scheduledAt: string | null;
            /** Doctorswithoutslot */
            doctorsWithoutSlot: components["schemas"]["NearbyDoctor"][];
        };
        /** SecondFactorSetup */
        SecondFactorSetup: {
            /** Secret */
            secret: string;
            /** Provisioninguri */
            provisioningUri: string;
            /** Recoverycodes */
            recoveryCodes: string[];
        };
        /** SecondFactorStatus */
        SecondFactorStatus: {
            /** Recoverycodecount */
            recoveryCodeCount: number;
        };
        /** SeriesExtensionRequest */
        SeriesExtensionRequest: {
            /**
             * Occurrenceids
             * @description Ids in start order. The server generates any that are missing.
             */
            occurrenceIds?: string[];
        };
        /** SettlementLabel */
        SettlementLabel: {
            /** Name */
            name: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Population */
            population: number;
        };
        /** SignInRequest */
        SignInRequest: {
            /** Devicename */
            deviceName?: string | null;
            /**
             * Usecookie
             * @description Set an HttpOnly cookie instead of returning refreshToken.
             * @default false
             */
            useCookie?: boolean;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /**
             * Code
             * @description An authenticator code or a recovery code.
             */
            code?: string | null;
        };
        /**
         * SignatureImage
         * @description Holds either SVG `path_data` or a `typed_name`.
         */
        SignatureImage: {
            /**
             * Viewbox
             * @default 0 0 600 300
             */
            viewBox: string;
            /** Pathdata */
            pathData: string | null;
            /** Typedname */
            typedName: string | null;
        };
        /** SignedInDevice */
        SignedInDevice: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string | null;
            /** Isbrowser */
            isBrowser: boolean;
            /** Iscurrent */
            isCurrent: boolean;
            /**
             * Lastactiveat
             * Format: date-time
             */
            lastActiveAt: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** SignerDetails */
        SignerDetails: {
            /**
             * Name
             * @default
             */
            name?: string;
            /**
             * Address
             * @default
             */
            address?: string;
            /**
             * Email
             * @default
             */
            email?: string;
        };
        /** SlotCreateRequest */
        SlotCreateRequest: {
            /**
             * Id
             * @description Shorthand for one occurrence id.
             */
            id?: string | null;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            /** Postcode */
            postcode: string;
            /** Note */
            note?: string | null;
            /**
             * Isavailablenow
             * @default false
             */
            isAvailableNow?: boolean;
            /**
             * Occurrencecount
             * @description Occurrences on each weekday.
             * @default 1
             */
            occurrenceCount?: number;
            /** Weekdays */
            weekdays?: number[] | null;
            /**
             * Occurrenceids
             * @description Ids in start order. The server generates any that are missing.
             */
            occurrenceIds?: string[];
            /** Recurrencegroupid */
            recurrenceGroupId?: string | null;
        };
        /** SlotResponse */
        SlotResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Doctorid
             * Format: uuid
             */
            doctorId: string;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            /** Postcode */
            postcode: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Isavailablenow */
            isAvailableNow: boolean;
            /** Recurrencegroupid */
            recurrenceGroupId: string | null;
            /** Note */
            note: string | null;
            /** Version */
            version: number;
        };
        /**
         * SlotScope
         * @enum {string}
         */
        SlotScope: "this" | "thisAndLater";
        /** SlotUpdateRequest */
        SlotUpdateRequest: {
            /** Start */
            start?: string | null;
            /** End */
            end?: string | null;
            /** Postcode */
            postcode?: string | null;
            /** Note */
            note?: string | null;
            /** @default this */
            scope?: components["schemas"]["SlotScope"];
            /** Version */
            version?: number | null;
        };
        /** SpendFigures */
        SpendFigures: {
            /**
             * Claimcount
             * @default 0
             */
            claimCount: number;
            /**
             * Feepence
             * @default 0
             */
            feePence: number;
            /**
             * Mileagepence
             * @default 0
             */
            mileagePence: number;
            /**
             * Expensespence
             * @default 0
             */
            expensesPence: number;
            /**
             * Totalpence
             * @default 0
             */
            totalPence: number;
            /** Mediandaystopay */
            medianDaysToPay: number | null;
        };
        /**
         * SpendReport
         * @description Paid claims by their payment date.
         */
        SpendReport: {
            total: components["schemas"]["SpendFigures"];
            /** Months */
            months: components["schemas"]["MonthlySpend"][];
        };
        /** SuspensionRequest */
        SuspensionRequest: {
            /** Reason */
            reason: string;
        };
        /**
         * TeamAssessment
         * @description What an AMHP can see of a colleague's assessment.
         */
        TeamAssessment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reference */
            reference: string;
            status: components["schemas"]["AssessmentStatus"];
            /** Amhpname */
            amhpName: string;
            /** District */
            district: string;
            /**
             * Scheduledat
             * Format: date-time
             */
            scheduledAt: string;
        };
        /**
         * TemplateCode
         * @enum {string}
         */
        TemplateCode: "A2" | "A3" | "A4" | "A6" | "A7" | "A8";
        /**
         * TemplateKind
         * @enum {string}
         */
        TemplateKind: "application" | "singleRecommendation" | "jointRecommendation";
        /** TokenPair */
        TokenPair: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string | null;
        };
        /** UnreadMessageCount */
        UnreadMessageCount: {
            /** Unreadcount */
            unreadCount: number;
        };
        /** UnreadNotificationCount */
        UnreadNotificationCount: {
            /** Count */
            count: number;
        };
        /** UserRejectionRequest */
        UserRejectionRequest: {
            /** Version */
            version?: number | null;
            /** Reason */
            reason: string;
        };
        /**
         * UserStatus
         * @enum {string}
         */
        UserStatus: "pending" | "verified" | "rejected" | "suspended" | "closed";
        /** UserVerificationRequest */
        UserVerificationRequest: {
            /** Version */
            version?: number | null;
            /** Checks */
            checks?: components["schemas"]["VerificationCheck"][];
            /** Note */
            note?: string | null;
        };
        /**
         * VerificationCheck
         * @description What an admin can record as checked.
         * @enum {string}
         */
        VerificationCheck: "identity" | "gmcRegister" | "section12Approval" | "amhpApproval" | "employment";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type AccountApplication = components['schemas']['AccountApplication'];
export type AccountClosureRequest = components['schemas']['AccountClosureRequest'];
export type ActSection = components['schemas']['ActSection'];
export type ApplicationRequest = components['schemas']['ApplicationRequest'];
export type AssessmentCancellationRequest = components['schemas']['AssessmentCancellationRequest'];
export type AssessmentCompletionRequest = components['schemas']['AssessmentCompletionRequest'];
export type AssessmentCreateRequest = components['schemas']['AssessmentCreateRequest'];
export type AssessmentResponse = components['schemas']['AssessmentResponse'];
export type AssessmentStatus = components['schemas']['AssessmentStatus'];
export type AssessmentStatusGroup = components['schemas']['AssessmentStatusGroup'];
export type AssessmentSummary = components['schemas']['AssessmentSummary'];
export type AssessmentUpdateRequest = components['schemas']['AssessmentUpdateRequest'];
export type AuditEntrySummary = components['schemas']['AuditEntrySummary'];
export type AuditScope = components['schemas']['AuditScope'];
export type AuthenticatorCodeRequest = components['schemas']['AuthenticatorCodeRequest'];
export type AvailabilityWindow = components['schemas']['AvailabilityWindow'];
export type BodyAddClaimAttachment = components['schemas']['Body_addClaimAttachment'];
export type BookingAcceptanceRequest = components['schemas']['BookingAcceptanceRequest'];
export type BookingColleague = components['schemas']['BookingColleague'];
export type BookingConfirmationRequest = components['schemas']['BookingConfirmationRequest'];
export type BookingDetails = components['schemas']['BookingDetails'];
export type BookingGroup = components['schemas']['BookingGroup'];
export type BookingNoteRequest = components['schemas']['BookingNoteRequest'];
export type BookingResponse = components['schemas']['BookingResponse'];
export type BookingStatus = components['schemas']['BookingStatus'];
export type BookingSummary = components['schemas']['BookingSummary'];
export type BookingsRequest = components['schemas']['BookingsRequest'];
export type BulkClaimChange = components['schemas']['BulkClaimChange'];
export type BulkClaimPayment = components['schemas']['BulkClaimPayment'];
export type BulkClaimResult = components['schemas']['BulkClaimResult'];
export type BulkClaimResults = components['schemas']['BulkClaimResults'];
export type CancellationReason = components['schemas']['CancellationReason'];
export type CheckFix = components['schemas']['CheckFix'];
export type CheckStatus = components['schemas']['CheckStatus'];
export type ClaimAmounts = components['schemas']['ClaimAmounts'];
export type ClaimAttachmentResponse = components['schemas']['ClaimAttachmentResponse'];
export type ClaimChange = components['schemas']['ClaimChange'];
export type ClaimCreate = components['schemas']['ClaimCreate'];
export type ClaimDetail = components['schemas']['ClaimDetail'];
export type ClaimFlag = components['schemas']['ClaimFlag'];
export type ClaimHistoryEntry = components['schemas']['ClaimHistoryEntry'];
export type ClaimLatestChange = components['schemas']['ClaimLatestChange'];
export type ClaimListItem = components['schemas']['ClaimListItem'];
export type ClaimPayment = components['schemas']['ClaimPayment'];
export type ClaimQueue = components['schemas']['ClaimQueue'];
export type ClaimRejection = components['schemas']['ClaimRejection'];
export type ClaimSelection = components['schemas']['ClaimSelection'];
export type ClaimSort = components['schemas']['ClaimSort'];
export type ClaimStatus = components['schemas']['ClaimStatus'];
export type ClaimSubmission = components['schemas']['ClaimSubmission'];
export type ClaimSubtotal = components['schemas']['ClaimSubtotal'];
export type ClaimUpdate = components['schemas']['ClaimUpdate'];
export type ClaimableAssessment = components['schemas']['ClaimableAssessment'];
export type ClauseStyle = components['schemas']['ClauseStyle'];
export type ClinicalReasons = components['schemas']['ClinicalReasons'];
export type CompletionUpdateRequest = components['schemas']['CompletionUpdateRequest'];
export type ConversationAssessment = components['schemas']['ConversationAssessment'];
export type ConversationPeer = components['schemas']['ConversationPeer'];
export type ConversationResponse = components['schemas']['ConversationResponse'];
export type ConversationSummary = components['schemas']['ConversationSummary'];
export type CrashReportRequest = components['schemas']['CrashReportRequest'];
export type CurrentUser = components['schemas']['CurrentUser'];
export type CurrentUserOrganisation = components['schemas']['CurrentUserOrganisation'];
export type DetentionGround = components['schemas']['DetentionGround'];
export type DirectoryOrganisation = components['schemas']['DirectoryOrganisation'];
export type DoctorClaimTotals = components['schemas']['DoctorClaimTotals'];
export type DoctorDetail = components['schemas']['DoctorDetail'];
export type DoctorListing = components['schemas']['DoctorListing'];
export type DoctorMatch = components['schemas']['DoctorMatch'];
export type DoctorMatchPage = components['schemas']['DoctorMatchPage'];
export type DoctorSearchCriteria = components['schemas']['DoctorSearchCriteria'];
export type EmailCategory = components['schemas']['EmailCategory'];
export type EmailChangeRequest = components['schemas']['EmailChangeRequest'];
export type Expertise = components['schemas']['Expertise'];
export type FieldError = components['schemas']['FieldError'];
export type FillTimeBucket = components['schemas']['FillTimeBucket'];
export type FillTimeFigures = components['schemas']['FillTimeFigures'];
export type FillTimeReport = components['schemas']['FillTimeReport'];
export type FormAction = components['schemas']['FormAction'];
export type FormCheck = components['schemas']['FormCheck'];
export type FormCreateRequest = components['schemas']['FormCreateRequest'];
export type FormDetail = components['schemas']['FormDetail'];
export type FormFields = components['schemas']['FormFields'];
export type FormGroup = components['schemas']['FormGroup'];
export type FormHtml = components['schemas']['FormHtml'];
export type FormListItem = components['schemas']['FormListItem'];
export type FormParticipant = components['schemas']['FormParticipant'];
export type FormSignatureRecord = components['schemas']['FormSignatureRecord'];
export type FormSignatureRequest = components['schemas']['FormSignatureRequest'];
export type FormStatus = components['schemas']['FormStatus'];
export type FormStep = components['schemas']['FormStep'];
export type FormTemplate = components['schemas']['FormTemplate'];
export type FormUpdateRequest = components['schemas']['FormUpdateRequest'];
export type Gender = components['schemas']['Gender'];
export type Health = components['schemas']['Health'];
export type HoldingExtensionRequest = components['schemas']['HoldingExtensionRequest'];
export type HoldingPower = components['schemas']['HoldingPower'];
export type HospitalSuggestion = components['schemas']['HospitalSuggestion'];
export type HourlySearches = components['schemas']['HourlySearches'];
export type IdentityConfirmation = components['schemas']['IdentityConfirmation'];
export type IdentityConfirmationRequest = components['schemas']['IdentityConfirmationRequest'];
export type InboxTotals = components['schemas']['InboxTotals'];
export type Invitation = components['schemas']['Invitation'];
export type InvitationAcceptanceRequest = components['schemas']['InvitationAcceptanceRequest'];
export type InvitationPreview = components['schemas']['InvitationPreview'];
export type InvitationRequest = components['schemas']['InvitationRequest'];
export type JsonValue = components['schemas']['JsonValue'];
export type Language = components['schemas']['Language'];
export type LeaveRequest = components['schemas']['LeaveRequest'];
export type LeaveResponse = components['schemas']['LeaveResponse'];
export type LinkTokenRequest = components['schemas']['LinkTokenRequest'];
export type LiveLocationRequest = components['schemas']['LiveLocationRequest'];
export type MapBounds = components['schemas']['MapBounds'];
export type Member = components['schemas']['Member'];
export type MemberChange = components['schemas']['MemberChange'];
export type MemberGroup = components['schemas']['MemberGroup'];
export type MemberSummary = components['schemas']['MemberSummary'];
export type MemberTotals = components['schemas']['MemberTotals'];
export type MemberVerification = components['schemas']['MemberVerification'];
export type MembershipRequest = components['schemas']['MembershipRequest'];
export type MessageCreateRequest = components['schemas']['MessageCreateRequest'];
export type MessageRecipient = components['schemas']['MessageRecipient'];
export type MessageResponse = components['schemas']['MessageResponse'];
export type MonthlyFillTime = components['schemas']['MonthlyFillTime'];
export type MonthlySpend = components['schemas']['MonthlySpend'];
export type NearbyDoctor = components['schemas']['NearbyDoctor'];
export type NearestRelative = components['schemas']['NearestRelative'];
export type NotConsultedGround = components['schemas']['NotConsultedGround'];
export type NotificationResponse = components['schemas']['NotificationResponse'];
export type OrganisationSettings = components['schemas']['OrganisationSettings'];
export type OrganisationType = components['schemas']['OrganisationType'];
export type OrganisationUpdate = components['schemas']['OrganisationUpdate'];
export type Outcome = components['schemas']['Outcome'];
export type PageAssessmentSummary = components['schemas']['Page_AssessmentSummary_'];
export type PageAuditEntrySummary = components['schemas']['Page_AuditEntrySummary_'];
export type PageBookingResponse = components['schemas']['Page_BookingResponse_'];
export type PageClaimListItem = components['schemas']['Page_ClaimListItem_'];
export type PageClaimableAssessment = components['schemas']['Page_ClaimableAssessment_'];
export type PageConversationSummary = components['schemas']['Page_ConversationSummary_'];
export type PageDoctorListing = components['schemas']['Page_DoctorListing_'];
export type PageFormListItem = components['schemas']['Page_FormListItem_'];
export type PageFormTemplate = components['schemas']['Page_FormTemplate_'];
export type PageHospitalSuggestion = components['schemas']['Page_HospitalSuggestion_'];
export type PageInvitation = components['schemas']['Page_Invitation_'];
export type PageLeaveResponse = components['schemas']['Page_LeaveResponse_'];
export type PageMemberSummary = components['schemas']['Page_MemberSummary_'];
export type PageMessageResponse = components['schemas']['Page_MessageResponse_'];
export type PageNotificationResponse = components['schemas']['Page_NotificationResponse_'];
export type PageSettlementLabel = components['schemas']['Page_SettlementLabel_'];
export type PageSignedInDevice = components['schemas']['Page_SignedInDevice_'];
export type PageSlotResponse = components['schemas']['Page_SlotResponse_'];
export type PageTeamAssessment = components['schemas']['Page_TeamAssessment_'];
export type PageUnionDirectoryOrganisationPublicOrganisation = components['schemas']['Page_Union_DirectoryOrganisation__PublicOrganisation__'];
export type PaperRecommendation = components['schemas']['PaperRecommendation'];
export type PasswordChangeRequest = components['schemas']['PasswordChangeRequest'];
export type PasswordCheckRequest = components['schemas']['PasswordCheckRequest'];
export type PasswordResetRequest = components['schemas']['PasswordResetRequest'];
export type PayerSubtotal = components['schemas']['PayerSubtotal'];
export type PendingProfileChange = components['schemas']['PendingProfileChange'];
export type PhoneBookingRequest = components['schemas']['PhoneBookingRequest'];
export type PostcodeLookupResult = components['schemas']['PostcodeLookupResult'];
export type PostcodeOrPoint = components['schemas']['PostcodeOrPoint'];
export type Practitioner = components['schemas']['Practitioner'];
export type PrintedAnswer = components['schemas']['PrintedAnswer'];
export type PrintedForm = components['schemas']['PrintedForm'];
export type PrintedParagraph = components['schemas']['PrintedParagraph'];
export type PrintedSignature = components['schemas']['PrintedSignature'];
export type PrintedText = components['schemas']['PrintedText'];
export type Problem = components['schemas']['Problem'];
export type Profile = components['schemas']['Profile'];
export type ProfileUpdate = components['schemas']['ProfileUpdate'];
export type PublicOrganisation = components['schemas']['PublicOrganisation'];
export type Question = components['schemas']['Question'];
export type QuestionCondition = components['schemas']['QuestionCondition'];
export type QuestionKind = components['schemas']['QuestionKind'];
export type QuestionOption = components['schemas']['QuestionOption'];
export type RateHistoryEntry = components['schemas']['RateHistoryEntry'];
export type Rates = components['schemas']['Rates'];
export type ReadMarkerRequest = components['schemas']['ReadMarkerRequest'];
export type RecommendationOption = components['schemas']['RecommendationOption'];
export type RecoveryCodes = components['schemas']['RecoveryCodes'];
export type RefreshTokenRequest = components['schemas']['RefreshTokenRequest'];
export type RegistrationRequest = components['schemas']['RegistrationRequest'];
export type RelativeAuthoriser = components['schemas']['RelativeAuthoriser'];
export type RelativeStatus = components['schemas']['RelativeStatus'];
export type Reports = components['schemas']['Reports'];
export type ResetLinkRequest = components['schemas']['ResetLinkRequest'];
export type ReviewedUser = components['schemas']['ReviewedUser'];
export type Role = components['schemas']['Role'];
export type SearchReport = components['schemas']['SearchReport'];
export type SearchSuggestions = components['schemas']['SearchSuggestions'];
export type SecondFactorSetup = components['schemas']['SecondFactorSetup'];
export type SecondFactorStatus = components['schemas']['SecondFactorStatus'];
export type SeriesExtensionRequest = components['schemas']['SeriesExtensionRequest'];
export type SettlementLabel = components['schemas']['SettlementLabel'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignatureImage = components['schemas']['SignatureImage'];
export type SignedInDevice = components['schemas']['SignedInDevice'];
export type SignerDetails = components['schemas']['SignerDetails'];
export type SlotCreateRequest = components['schemas']['SlotCreateRequest'];
export type SlotResponse = components['schemas']['SlotResponse'];
export type SlotScope = components['schemas']['SlotScope'];
export type SlotUpdateRequest = components['schemas']['SlotUpdateRequest'];
export type SpendFigures = components['schemas']['SpendFigures'];
export type SpendReport = components['schemas']['SpendReport'];
export type SuspensionRequest = components['schemas']['SuspensionRequest'];
export type TeamAssessment = components['schemas']['TeamAssessment'];
export type TemplateCode = components['schemas']['TemplateCode'];
export type TemplateKind = components['schemas']['TemplateKind'];
export type TokenPair = components['schemas']['TokenPair'];
export type UnreadMessageCount = components['schemas']['UnreadMessageCount'];
export type UnreadNotificationCount = components['schemas']['UnreadNotificationCount'];
export type UserRejectionRequest = components['schemas']['UserRejectionRequest'];
export type UserStatus = components['schemas']['UserStatus'];
export type UserVerificationRequest = components['schemas']['UserVerificationRequest'];
export type VerificationCheck = components['schemas']['VerificationCheck'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAuditEntries: {
        parameters: {
            query?: {
                scope?: components["schemas"]["AuditScope"] | null;
                entityId?: string | null;
                cursor?: string | null;
                limit?: number;
                entity?: string[];
                search?: string;
                from?: string | null;
                to?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AuditEntrySummary_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportAuditEntries: {
        parameters: {
            query?: {
                entity?: string[];
                search?: string;
                from?: string | null;
                to?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_NotificationResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    countUnreadNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadNotificationCount"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markAllNotificationsRead: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getNotification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notification_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                notification_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    lookUpPostcode: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PostcodeOrPoint"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostcodeLookupResult"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    searchSettlements: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MapBounds"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SettlementLabel_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listOrganisations: {
        parameters: {
            query?: {
                isPayer?: boolean | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Union_DirectoryOrganisation__PublicOrganisation__"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getOrganisation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                org_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganisationSettings"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateOrganisation: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                org_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganisationUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganisationSettings"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteFutureRates: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                org_id: string;
                effective_from: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentUser"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getApplication: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountApplication"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    replaceApplication: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApplicationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountApplication"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    verifyUser: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["UserVerificationRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewedUser"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    rejectUser: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserRejectionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewedUser"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    registerUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistrationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    signInUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    signOutUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDevices: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SignedInDevice_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeOtherDevices: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeDevice: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    confirmIdentity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentityConfirmationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IdentityConfirmation"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestResetLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetLinkRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestEmailChange: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailChangeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    resendConfirmationLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    confirmEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getSecondFactorStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SecondFactorStatus"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    startSecondFactorSetup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordCheckRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SecondFactorSetup"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    enableSecondFactor: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuthenticatorCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    regenerateRecoveryCodes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordCheckRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecoveryCodes"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    disableSecondFactor: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordCheckRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    resetSecondFactor: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listInvitations: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Invitation_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createInvitation: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeInvitation: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                invitation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    previewInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationPreview"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationAcceptanceRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listSlots: {
        parameters: {
            query?: {
                from?: string | null;
                to?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SlotResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createSlots: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SlotCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SlotResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    clearSlots: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteSlot: {
        parameters: {
            query?: {
                scope?: components["schemas"]["SlotScope"];
            };
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                slot_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateSlot: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                slot_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SlotUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SlotResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    extendSeries: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                slot_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SeriesExtensionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SlotResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeavePeriods: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_LeaveResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelLeave: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                leave_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateLiveLocation: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LiveLocationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAssessments: {
        parameters: {
            query?: {
                status?: components["schemas"]["AssessmentStatus"] | components["schemas"]["AssessmentStatusGroup"] | null;
                search?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AssessmentSummary_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createAssessment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssessmentCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAssessment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateAssessment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssessmentUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    extendHoldingPower: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HoldingExtensionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    completeAssessment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssessmentCompletionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateAssessmentCompletion: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompletionUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelAssessment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AssessmentCancellationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listTeamAssessments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TeamAssessment_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    takeOverAssessment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssessmentResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestBookings: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BookingsRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BookingResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    recordPhoneBooking: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhoneBookingRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listBookings: {
        parameters: {
            query?: {
                group?: components["schemas"]["BookingGroup"] | null;
                status?: components["schemas"]["BookingStatus"] | null;
                from?: string | null;
                to?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_BookingResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markBookingSeen: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    acceptBooking: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BookingAcceptanceRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    declineBooking: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BookingNoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    confirmBooking: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BookingConfirmationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelBooking: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                booking_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["BookingNoteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    searchDoctors: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DoctorSearchCriteria"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DoctorMatchPage"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    suggestSearchAlternatives: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DoctorSearchCriteria"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchSuggestions"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDoctorsByName: {
        parameters: {
            query: {
                name: string;
                scheduledAt?: string | null;
                assessmentId?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_DoctorListing_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDoctor: {
        parameters: {
            query?: {
                scheduledAt?: string | null;
                assessmentId?: string | null;
            };
            header?: never;
            path: {
                doctor_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DoctorDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listConversations: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ConversationSummary_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    countUnreadMessages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadMessageCount"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDirectConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDirectMessages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendDirectMessage: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markDirectMessagesRead: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarkerRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAssessmentConversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAssessmentMessages: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MessageResponse_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendAssessmentMessage: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageResponse"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markAssessmentMessagesRead: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                assessment_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarkerRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listClaims: {
        parameters: {
            query?: {
                queue?: components["schemas"]["ClaimQueue"] | null;
                status?: components["schemas"]["ClaimStatus"] | null;
                assessmentId?: string | null;
                search?: string;
                isFlagged?: boolean | null;
                assessedFrom?: string | null;
                assessedTo?: string | null;
                paidFrom?: string | null;
                paidTo?: string | null;
                sort?: components["schemas"]["ClaimSort"];
                order?: "asc" | "desc";
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ClaimListItem_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createClaim: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClaimCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listClaimableAssessments: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ClaimableAssessment_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDoctorClaimTotals: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DoctorClaimTotals"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getInboxTotals: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InboxTotals"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportClaims: {
        parameters: {
            query?: {
                queue?: components["schemas"]["ClaimQueue"] | null;
                status?: components["schemas"]["ClaimStatus"] | null;
                assessmentId?: string | null;
                search?: string;
                isFlagged?: boolean | null;
                assessedFrom?: string | null;
                assessedTo?: string | null;
                paidFrom?: string | null;
                paidTo?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    approveClaims: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkClaimChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkClaimResults"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markClaimsPaid: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkClaimPayment"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkClaimResults"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getClaim: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteClaim: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateClaim: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClaimUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    submitClaim: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClaimSubmission"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    startClaimReview: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ClaimChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    approveClaim: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ClaimChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    rejectClaim: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClaimRejection"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markClaimPaid: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClaimPayment"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    addClaimAttachment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_addClaimAttachment"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClaimDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getClaimAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                claim_id: string;
                attachment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                    "application/pdf": unknown;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteClaimAttachment: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                claim_id: string;
                attachment_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listFormTemplates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_FormTemplate_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listForms: {
        parameters: {
            query?: {
                assessmentId?: string | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_FormListItem_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createForm: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FormCreateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getForm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateForm: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FormUpdateRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    shareForm: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    voidForm: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createCorrectedCopy: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    signForm: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FormSignatureRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listHospitalSuggestions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_HospitalSuggestion_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getFormPreview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrintedForm"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getFormHtml: {
        parameters: {
            query?: {
                includeRecommendations?: boolean;
            };
            header?: never;
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FormHtml"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getFormPdf: {
        parameters: {
            query?: {
                includeRecommendations?: boolean;
            };
            header?: never;
            path: {
                form_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: {
                group?: components["schemas"]["MemberGroup"] | null;
                search?: string;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_MemberSummary_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    addMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MembershipRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewedUser"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getMemberTotals: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberTotals"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    suspendUser: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SuspensionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewedUser"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reinstateUser: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewedUser"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    closeAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountClosureRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getReports: {
        parameters: {
            query?: {
                from?: string | null;
                to?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reports"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createCrashReport: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CrashReportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
            /** @description The server or a dependency failed */
            "5XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
