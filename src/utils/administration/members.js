import Joi from "joi";

import { fieldSchemas, makeOptional, withMessage } from "../fieldSchemas";
import { countCalendarDays } from "../time";

const APPROVAL_WARNING_DAY_COUNT = 90;

export const VERIFICATION_CHECKS_BY_ROLE = {
  doctor: ["identity", "gmcRegister", "section12Approval"],
  amhp: ["identity", "employment", "amhpApproval"],
  admin: ["identity", "employment"],
};

export const verificationSchema = Joi.object({
  checks: withMessage(Joi.array().min(1), "administration:verify.checksError"),
  note: makeOptional(fieldSchemas.paragraph),
});

export const memberReasonSchema = Joi.object({
  reason: withMessage(
    fieldSchemas.paragraph,
    "administration:member.reasonError"
  ),
});

export const newMemberSchema = Joi.object({ email: fieldSchemas.email });

export const accountClosureSchema = Joi.object({
  password: withMessage(
    Joi.string().required(),
    "administration:closure.passwordError"
  ),
});

/** @returns {"expired" | "expiring" | null} */
export function getMemberApprovalWarning({ s12ExpiryDate, status }) {
  if (!s12ExpiryDate || !["pending", "verified"].includes(status)) return null;
  const dayCount = countCalendarDays(Date.now(), s12ExpiryDate);
  if (dayCount < 0) return "expired";
  return dayCount <= APPROVAL_WARNING_DAY_COUNT ? "expiring" : null;
}

/** Lists what an admin can do to another member, apart from a review. */
export function listMemberActions(member) {
  const { status, isManaged } = member;
  if (status === "closed") return [];
  const isVerified = status === "verified";
  const isAvailableByAction = {
    reinstate: isManaged && status === "suspended",
    resetSecondFactor: isManaged && member.isSecondFactorEnabled,
    suspend: isManaged && isVerified,
    remove:
      !isManaged ||
      member.role === "admin" ||
      (isVerified && Boolean(member.successorOrgName)),
  };
  return Object.keys(isAvailableByAction).filter(
    (action) => isAvailableByAction[action]
  );
}
