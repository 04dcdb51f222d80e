import { apiClient } from "../client";

/** @typedef {import("../schema").components["schemas"]} Schemas */
/** @typedef {Promise<Schemas["BookingResponse"]>} BookingResult */

/** @returns {Promise<Schemas["Page_BookingResponse_"]>} */
export function listBookings(params, signal) {
  return apiClient.get("/bookings", { params, signal });
}

/** @returns {BookingResult} */
export function getBooking(bookingId) {
  return apiClient.get(`/bookings/${bookingId}`);
}

export function markBookingSeen(bookingId) {
  return apiClient.post(`/bookings/${bookingId}/mark-seen`);
}

/**
 * @param {string} assessmentId
 * @param {Schemas["BookingsRequest"]} body
 * @returns {Promise<Schemas["Page_BookingResponse_"]>}
 */
export function requestBookings(assessmentId, body) {
  return apiClient.post(`/assessments/${assessmentId}/bookings`, body);
}

/**
 * @param {string} assessmentId
 * @param {Schemas["PhoneBookingRequest"]} body
 * @returns {BookingResult}
 */
export function recordPhoneBooking(assessmentId, body) {
  return apiClient.post(`/assessments/${assessmentId}/phone-bookings`, body);
}

/**
 * @param {string} bookingId
 * @param {Schemas["BookingAcceptanceRequest"]} body
 * @returns {BookingResult}
 */
export function acceptBooking(bookingId, body) {
  return apiClient.post(`/bookings/${bookingId}/accept`, body);
}

/**
 * @param {string} bookingId
 * @param {Schemas["BookingNoteRequest"]} body
 * @returns {BookingResult}
 */
export function declineBooking(bookingId, body) {
  return apiClient.post(`/bookings/${bookingId}/decline`, body);
}

/**
 * @param {string} bookingId
 * @param {Schemas["BookingConfirmationRequest"]} body
 * @returns {BookingResult}
 */
export function confirmBooking(bookingId, body) {
  return apiClient.post(`/bookings/${bookingId}/confirm`, body);
}

/**
 * @param {string} bookingId
 * @param {Schemas["BookingNoteRequest"]} body
 * @returns {BookingResult}
 */
export function cancelBooking(bookingId, body) {
  return apiClient.post(`/bookings/${bookingId}/cancel`, body);
}
